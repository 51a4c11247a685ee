import { FIREBASE_CONFIG } from '../../../dev/environment.js';

export const FIREBASE_SETTINGS = {
  FIREBASE_API_KEY: FIREBASE_CONFIG.apiKey,
  FIREBASE_PROJECT_ID: FIREBASE_CONFIG.projectId,
  FIREBASE_APP_ID: 'demo-app-id',
};
