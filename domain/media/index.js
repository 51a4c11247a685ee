export * from './mediaFormats.js';
