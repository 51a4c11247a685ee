export * from './cartLines.js';
export * from './coverage.js';
export * from './discountCodes.js';
export * from './marketFilters.js';
export * from './merchants.js';
export * from './previewFinancing.js';
export * from './products.js';
export * from './searchTokens.js';
