export * from './courseLink.js';
export * from './courseProgress.js';
export * from './courseSchemas.js';
export * from './enrolments.js';
