export * from './courseProgress.js';
export * from './courseSchemas.js';
export * from './enrolments.js';
