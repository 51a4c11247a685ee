export { checkPayment } from './checkPayment.js';
export { expirePaymentRequest } from './expirePaymentRequest.js';
export { reconcilePayments } from './reconcilePayments.js';
