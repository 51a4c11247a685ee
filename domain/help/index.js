export * from './faqs.js';
export * from './questions.js';
