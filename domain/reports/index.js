export * from './categories.js';
export * from './operationSchemas.js';
export * from './reportLabels.js';
export * from './reportNumber.js';
export * from './reportSchema.js';
export * from './statuses.js';
export * from './timeline.js';
