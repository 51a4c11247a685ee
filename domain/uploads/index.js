export * from './mediaPaths.js';
