/** The routes that a suspended user keeps. */
export const ORDER_HISTORY_ROUTES = [
  {
    name: 'Orders',
    path: 'orders',
    getComponent: () => require('../../screens/orders/OrderListScreen').OrderListScreen,
  },
  {
    name: 'OrderDetail',
    path: 'orders/:orderId',
    getId: ({ params }) => params?.orderId,
    getComponent: () => require('../../screens/orders/OrderDetailScreen').OrderDetailScreen,
  },
];

export const ORDER_ROUTES = [
  {
    name: 'Checkout',
    getComponent: () => require('../../screens/checkout/CheckoutScreen').CheckoutScreen,
  },
  ...ORDER_HISTORY_ROUTES,
];
