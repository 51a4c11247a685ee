export * from './adminSchemas.js';
