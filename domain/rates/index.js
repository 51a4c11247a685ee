export * from './currentRate.js';
export * from './rateChange.js';
export * from './rateSchemas.js';
