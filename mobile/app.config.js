const BRAND_COLOR = '#4F46E5';

module.exports = {
  name: 'Mapire',
  slug: 'mapire',
  version: require('./package.json').version,
  scheme: 'mapire',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  android: {
    package: 'com.mapire.app',
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundImage: require.resolve('./assets/adaptive-icon-background.png'),
    },
  },
  ios: { bundleIdentifier: 'com.mapire.app' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#1E1B4B' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Mapire usa la cámara para que le tomes fotos a la falla que reportas.',
        photosPermission: 'Mapire abre tu galería para que elijas las fotos de tu reporte.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Mapire usa tu ubicación para indicar dónde está la falla que reportas.',
      },
    ],
    [
      'expo-notifications',
      { icon: require.resolve('./assets/notification-icon.png'), color: BRAND_COLOR },
    ],
  ],
  extra: {
    firebase: {
      apiKey: process.env.FIREBASE_API_KEY,
      projectId: process.env.FIREBASE_PROJECT_ID,
      appId: process.env.FIREBASE_APP_ID,
    },
  },
};
