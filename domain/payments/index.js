export * from './cards.js';
export * from './paymentSchemas.js';
