export * from './adminSchemas.js';
export * from './auditActions.js';
export * from './auditDetails.js';
