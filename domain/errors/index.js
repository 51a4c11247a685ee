export * from './errorMessages.js';
export * from './RefusalError.js';
