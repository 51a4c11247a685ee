import { execFileSync } from 'node:child_process';
import { EXPO_ENVIRONMENT } from '../../dev/runtime/childProcesses.js';

let config;
let infoPlist;

// The introspected config includes what each plugin writes to the native projects.
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type=introspect', '--json'], {
    cwd: 'mobile',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      FIREBASE_PROJECT_ID: 'project',
      SENTRY_AUTH_TOKEN: '',
    },
  });
  config = JSON.parse(output);
  infoPlist = config.ios.infoPlist;
});

test('names the app, its identifiers and its scheme', () => {
  expect(config).toMatchObject({
    name: 'Mapire',
    scheme: 'mapire',
    android: { package: 'com.mapire.app' },
    ios: { bundleIdentifier: 'com.mapire.app' },
  });
});

test('passes the Firebase settings to the app', () => {
  expect(config.extra.FIREBASE_PROJECT_ID).toBe('project');
});

test('explains in Spanish each iOS permission that the app uses, and declares no other', () => {
  const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('la cámara para'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('tu ubicación para'),
    NSMicrophoneUsageDescription: expect.stringContaining('el micrófono para'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('tu galería para'),
  });
});

test('declares no iOS background mode', () => {
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('adds only the Android permissions that the app uses', () => {
  expect([...new Set(config.android.permissions)].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
    // expo-image-picker requires it for the camera before Android 10.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('leaves out the Sentry plugin without an upload token', () => {
  expect(config.plugins.flat()).not.toContain('@sentry/react-native/expo');
});
