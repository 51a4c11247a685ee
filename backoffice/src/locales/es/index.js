export { ERROR_MESSAGES as errors } from '@mapire/domain/errors';
export { auth } from './auth.js';
export { common } from './common.js';
export { reports } from './reports.js';
