import { ADMIN_ROUTES } from './admin.js';
import { CATALOGUE_ROUTES } from './catalogue.js';
import { CONTENT_ROUTES } from './content.js';
import { ORDER_ROUTES } from './orders.js';
import { PAYMENT_ROUTES } from './payments.js';
import { REPORT_ROUTES } from './reports.js';

/** Each route is `{ path, titleKey, icon, role, Component }`, in the order of the menu. */
export const ROUTES = [
  ...REPORT_ROUTES,
  ...ORDER_ROUTES,
  ...CATALOGUE_ROUTES,
  ...PAYMENT_ROUTES,
  ...CONTENT_ROUTES,
  ...ADMIN_ROUTES,
];
