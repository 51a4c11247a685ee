export const FULFILMENT_ICONS = {
  delivery: 'bicycle-outline',
  pickup: 'storefront-outline',
  stadium: 'baseball-outline',
};
