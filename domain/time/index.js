export * from './caracasTime.js';
export * from './durations.js';
