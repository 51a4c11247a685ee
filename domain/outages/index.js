export * from './outageRules.js';
export * from './outageSchemas.js';
