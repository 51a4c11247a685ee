export { default } from '../../backoffice/vite.config.js';
