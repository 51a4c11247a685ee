export { ERROR_MESSAGES as errors } from '@mapire/domain/errors';
export { auth } from './auth';
export { common } from './common';
export { home } from './home';
export { profile } from './profile';
export { reportForm } from './reportForm';
export { reports } from './reports';
