export * from './amountSchemas.js';
export * from './conversions.js';
export * from './moneyFormats.js';
export * from './parseAmount.js';
