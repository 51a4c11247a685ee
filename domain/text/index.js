export * from './noBreakSpaces.js';
export * from './normalizeText.js';
export * from './searchEntries.js';
