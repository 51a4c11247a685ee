export * from './dateFormats.js';
export * from './numberFormats.js';
