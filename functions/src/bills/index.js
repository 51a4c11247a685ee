export { getBill } from './getBill.js';
export { payBill } from './payBill.js';
export { saveBiller } from './saveBiller.js';
