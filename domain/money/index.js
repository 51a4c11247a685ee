export * from './parseAmount.js';
