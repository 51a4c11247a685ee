export * from './readSnapshot.js';
