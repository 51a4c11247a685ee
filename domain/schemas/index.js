export * from './commonSchemas.js';
