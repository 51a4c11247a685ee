export { checkPayment } from './checkPayment.js';
export { expirePaymentRequest } from './expirePaymentRequest.js';
export { listStalledPayments } from './listStalledPayments.js';
export { reconcilePayments } from './reconcilePayments.js';
export { retryPayment } from './retryPayment.js';
