export * from './financing.js';
export * from './orderLines.js';
export * from './orderNumber.js';
export * from './orderTotals.js';
export * from './rewards.js';
export * from './statuses.js';
