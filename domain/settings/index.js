export * from './userSettings.js';
