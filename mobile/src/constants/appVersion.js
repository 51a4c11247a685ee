import manifest from '../../package.json';

/** app.config.js reads the same field. */
export const APP_VERSION = manifest.version;
