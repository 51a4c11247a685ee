export { seedRate } from '../../dev/seed/rates.js';
