import { REPORT_ROUTES } from './reports.js';

/** Each route is `{ path, titleKey, icon, role, Component }`, in the order of the menu. */
export const ROUTES = [...REPORT_ROUTES];
