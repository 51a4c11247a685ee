export * from './normalizeText.js';
export * from './searchEntries.js';
