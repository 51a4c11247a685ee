export { saveTopupAmounts } from './saveTopupAmounts.js';
export { sendTopup } from './sendTopup.js';
