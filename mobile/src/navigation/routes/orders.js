export const ORDER_ROUTES = [
  {
    name: 'Checkout',
    getComponent: () => require('../../screens/checkout/CheckoutScreen').CheckoutScreen,
  },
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
