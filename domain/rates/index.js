export * from './currentRate.js';
