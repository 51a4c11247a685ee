export * from './caracasTime.js';
export * from './durations.js';
export * from './rejectAfterTimeout.js';
