export * from './readFirebaseConfig.js';
