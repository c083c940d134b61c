import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.crossweight';
const BACKGROUND_COLOR = '#060606';

const config: ExpoConfig = {
  name: 'Crossweight',
  slug: 'crossweight',
  version: '1.0.0',
  scheme: 'crossweight',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // In landscape the keyboard and the stepper fill a phone's screen. Tablets still rotate.
  orientation: 'portrait',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // A restored copy of the database would share its device id with the original.
    allowBackup: false,
    // Without it, reminders are scheduled inexactly.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FF6A2B' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Crossweight uses the camera to read lap times from a timing screen or sheet.',
        photosPermission: 'Crossweight reads lap times from the photo or screenshot that you pick.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
