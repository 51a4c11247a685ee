export const MARKET_TABS = [
  {
    name: 'Market',
    path: 'market',
    focusedIcon: 'storefront',
    icon: 'storefront-outline',
    getComponent: () => require('../../screens/market/MarketScreen').MarketScreen,
  },
];

export const MARKET_ROUTES = [
  {
    name: 'Product',
    path: 'products/:productId',
    getId: ({ params }) => params.productId,
    getComponent: () => require('../../screens/market/ProductScreen').ProductScreen,
  },
  {
    name: 'Cart',
    path: 'cart',
    getComponent: () => require('../../screens/market/CartScreen').CartScreen,
  },
];
