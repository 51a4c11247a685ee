// Each export is deployed under its name. A callable is `{ access, schema, rateLimit?, handler }`
// (see core/runCallable.js) and a scheduled job is `{ schedule, handler }`.
export * from './accounts/index.js';
export * from './notifications/index.js';
export * from './providers/getCapabilities.js';
export * from './reports/index.js';
