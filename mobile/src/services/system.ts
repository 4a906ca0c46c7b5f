import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, Linking } from 'react-native';

export interface DeviceLocale {
  /** The user's preferred languages, best first. */
  languageCodes: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  /** ISO weekday: 1 is Monday. */
  firstWeekday: number;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export interface System {
  createId: () => string;
  getLocale: () => DeviceLocale;
  isInForeground: () => boolean;
  subscribeToForeground: (listener: (isInForeground: boolean) => void) => () => void;
  /** Themes the keyboard, pickers and other system views. */
  setNativeTheme: (theme: ThemePreference) => void;
  openAppSettings: () => void;
  openUrl: (url: string) => void;
}

export function createDeviceSystem(): System {
  return {
    createId: randomUUID,
    getLocale() {
      const locales = getLocales();
      const [calendar] = getCalendars();
      // expo-localization numbers weekdays from Sunday = 1.
      const sundayBasedWeekday = calendar.firstWeekday ?? 2;
      return {
        languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
        regionCode: locales[0].regionCode,
        uses24HourClock: calendar.uses24hourClock ?? true,
        firstWeekday: sundayBasedWeekday - 1 || 7,
      };
    },
    isInForeground: () => AppState.currentState === 'active',
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    openAppSettings: () => void Linking.openSettings(),
    openUrl: (url) => void Linking.openURL(url),
  };
}
