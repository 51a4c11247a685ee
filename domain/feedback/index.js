export * from './feedbackSchema.js';
