export * from './cards.js';
export * from './paymentLink.js';
export * from './paymentSchemas.js';
export * from './servicePayments.js';
