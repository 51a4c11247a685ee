// Each export is deployed under its name. A callable is `{ access, schema, rateLimit?, handler }`
// (see core/runCallable.js) and a scheduled job is `{ schedule, handler }`.
export * from './accounts/index.js';
export * from './admin/index.js';
export * from './bills/index.js';
export * from './catalogue/index.js';
export * from './chat/index.js';
export * from './courses/index.js';
export * from './help/index.js';
export * from './inbox/index.js';
export * from './media/index.js';
export * from './notifications/index.js';
export * from './orders/index.js';
export * from './payments/index.js';
export * from './providers/getCapabilities.js';
export * from './rates/index.js';
export * from './reports/index.js';
export * from './topups/index.js';
