import { readFirebaseConfig } from './readFirebaseConfig.js';

test('maps prefixed settings to Firebase options', () => {
  const settings = {
    VITE_FIREBASE_API_KEY: 'key',
    VITE_FIREBASE_PROJECT_ID: 'project',
    VITE_FIREBASE_APP_ID: 'app',
  };
  expect(readFirebaseConfig(settings, 'VITE_')).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test('names each missing setting', () => {
  expect(() => readFirebaseConfig({ FIREBASE_PROJECT_ID: 'project', FIREBASE_APP_ID: '' })).toThrow(
    'Missing Firebase settings: FIREBASE_API_KEY, FIREBASE_APP_ID.',
  );
});
