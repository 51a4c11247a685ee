export * from './chatSchemas.js';
export * from './conversations.js';
export * from './links.js';
export * from './messageHistory.js';
export * from './messageKinds.js';
export * from './messageRows.js';
export * from './videoMetadata.js';
export * from './waveform.js';
