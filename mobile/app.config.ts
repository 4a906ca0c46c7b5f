// docs/building.md describes every setting that is read here.
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import germanTexts from './nativeTexts/de.json';
import englishTexts from './nativeTexts/en.json';
import turkishTexts from './nativeTexts/tr.json';

const APPLICATION_ID = process.env.KADRAN_APPLICATION_ID || 'app.kadran.planner';
const BUILD_NUMBER = Number(process.env.KADRAN_BUILD_NUMBER || 1);
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
// The Google plugin also declares pods that the library needs in every build, so it runs without a client id too.
const GOOGLE_IOS_CLIENT_ID =
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || `${APPLICATION_ID}.apps.googleusercontent.com`;
const BRAND_COLOR = '#5B51F0';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const WIDGET_DESCRIPTIONS = {
  en: englishTexts.android.widget_daywidget_description,
  de: germanTexts.android.widget_daywidget_description,
  tr: turkishTexts.android.widget_daywidget_description,
};
const WIDGET = { name: 'DayWidget', description: WIDGET_DESCRIPTIONS.en };

if (!Number.isInteger(BUILD_NUMBER) || BUILD_NUMBER < 1)
  throw new Error(
    `KADRAN_BUILD_NUMBER must be a positive integer, got "${process.env.KADRAN_BUILD_NUMBER}".`,
  );

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      ...WIDGET,
      label: 'Kadran',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/widget-preview.png',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Kadran',
  slug: 'kadran',
  scheme: 'kadran',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './nativeTexts/en.json', de: './nativeTexts/de.json', tr: './nativeTexts/tr.json' },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.KADRAN_APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // The watch app uses its own user defaults (CA92.1); the widgets share the app group's (1C8F.1).
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Without an account nothing leaves the phone, which includes Google's automatic backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Android 12 grants SCHEDULE_EXACT_ALARM at install; later versions grant only USE_EXACT_ALARM.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'],
    // Declared by the project template or a library, and not used.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The mods of the first plugin run last.
    './plugins/withoutUnusedCapabilities',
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
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR, defaultChannel: 'reminders' }],
    'expo-background-task',
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    // The app only reads calendars, but on Android the library refuses to work without WRITE_CALENDAR.
    [
      'expo-calendar',
      { calendarPermission: englishTexts.ios.NSCalendarsUsageDescription, remindersPermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    ['react-native-nitro-google-signin', { iosUrlScheme: getGoogleUrlScheme(GOOGLE_IOS_CLIENT_ID) }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    ['./plugins/withWidgetResources', WIDGET_DESCRIPTIONS],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          { ...WIDGET, displayName: 'Kadran', ios: { supportedFamilies: ['systemSmall', 'systemMedium'] } },
        ],
      },
    ],
    ['react-native-android-widget', androidWidgets],
    '@bacons/apple-targets',
    './plugins/withWearApp',
    './plugins/withStorageSize',
  ],
};

function getGoogleUrlScheme(clientId: string): string {
  return `com.googleusercontent.apps.${clientId.replace('.apps.googleusercontent.com', '')}`;
}

export default config;
