export * from './palettes.js';
