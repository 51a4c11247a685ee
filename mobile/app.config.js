const { version } = require('./package.json');

const BRAND_COLOR = '#4F46E5';
const BRAND_COLOR_DARK = '#1E1B4B';
const APPLICATION_ID = 'com.mapire.app';
// The stores refuse an upload whose number is not above the previous one's.
const BUILD_NUMBER = 1;

const PERMISSION_TEXTS = {
  camera:
    'Mapire usa la cámara para las fotos de tus reportes y las fotos y videos que envías por chat.',
  photos:
    'Mapire abre tu galería para que elijas fotos para un reporte, o fotos y videos para un chat.',
  microphone: 'Mapire usa el micrófono para las notas de voz y los videos que grabas en el chat.',
  location: 'Mapire usa tu ubicación para indicar dónde está la falla que reportas.',
};

const { FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_APP_ID, SENTRY_DSN, SENTRY_AUTH_TOKEN } =
  process.env;

// Asset paths are absolute, so that another Expo project can spread this config.
module.exports = {
  name: 'Mapire',
  slug: 'mapire',
  version,
  scheme: 'mapire',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundImage: require.resolve('./assets/adaptive-icon-background.png'),
    },
    // A cloud backup would copy the session and the saved conversations off the phone.
    allowBackup: false,
    // Added by Expo's template and modules for features that Mapire does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'es' },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: BRAND_COLOR_DARK },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        photosPermission: PERMISSION_TEXTS.photos,
        microphonePermission: PERMISSION_TEXTS.microphone,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      { icon: require.resolve('./assets/notification-icon.png'), color: BRAND_COLOR },
    ],
    // The plugin uploads source maps, and fails a release build without its token.
    ...(SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_APP_ID, SENTRY_DSN },
};
