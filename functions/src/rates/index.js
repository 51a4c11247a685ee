export { fetchExchangeRate } from './fetchExchangeRate.js';
export { saveExchangeRate } from './saveExchangeRate.js';
