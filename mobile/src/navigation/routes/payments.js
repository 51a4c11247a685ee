export const PAYMENT_ROUTES = [
  {
    name: 'Wallet',
    path: 'wallet',
    getComponent: () => require('../../screens/wallet/WalletScreen').WalletScreen,
  },
  {
    name: 'PaymentReceipt',
    path: 'payments/:paymentId',
    getId: ({ params }) => params.paymentId,
    getComponent: () => require('../../screens/wallet/PaymentReceiptScreen').PaymentReceiptScreen,
  },
  {
    name: 'RateConverter',
    path: 'rate',
    getComponent: () => require('../../screens/rates/RateConverterScreen').RateConverterScreen,
  },
  {
    name: 'Topup',
    path: 'topup',
    getComponent: () => require('../../screens/topups/TopupScreen').TopupScreen,
  },
  {
    name: 'Bills',
    path: 'bills',
    getComponent: () => require('../../screens/bills/BillerListScreen').BillerListScreen,
  },
  { name: 'Bill', getComponent: () => require('../../screens/bills/BillScreen').BillScreen },
];
