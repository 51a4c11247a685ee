export * from './operators.js';
export * from './topupSchemas.js';
