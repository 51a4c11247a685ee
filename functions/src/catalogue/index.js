export { saveCoverage } from './saveCoverage.js';
export { saveDiscountCode } from './saveDiscountCode.js';
export { saveMerchant } from './saveMerchant.js';
export { saveProduct } from './saveProduct.js';
