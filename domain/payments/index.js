export * from './cards.js';
export * from './paymentSchemas.js';
export * from './servicePayments.js';
