import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.KADRAN_APPLICATION_ID ?? 'app.kadran.planner';

const config: ExpoConfig = {
  name: 'Kadran',
  slug: 'kadran',
  scheme: 'kadran',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Without an account nothing leaves the phone, which includes Google's automatic backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#5B51F0',
    },
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'de', 'tr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FBF8F4',
        dark: { backgroundColor: '#16162A' },
      },
    ],
    './plugins/withStorageSize',
  ],
};

export default config;
