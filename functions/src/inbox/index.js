export { markNotificationsRead } from './markNotificationsRead.js';
