export * from './contentSchemas.js';
export * from './mediaFormats.js';
export * from './mediaItemSchemas.js';
export * from './mediaTypes.js';
export * from './publication.js';
export * from './relatedItems.js';
export * from './videoUrls.js';
