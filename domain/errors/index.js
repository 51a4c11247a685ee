export * from './errorMessages.js';
export * from './isProgrammingError.js';
export * from './RefusalError.js';
