import type { System } from '@/services/system';

import { createEmitter } from './emitter';

const REGION_BY_LANGUAGE: Record<string, string> = { de: 'DE', en: 'GB', tr: 'TR' };

export interface FakeSystem extends System {
  openedUrls: string[];
  setForeground: (isInForeground: boolean) => void;
}

export function createFakeSystem(language = 'en'): FakeSystem {
  const foregroundChanges = createEmitter<[boolean]>();
  const openedUrls: string[] = [];
  let isInForeground = true;
  return {
    openedUrls,
    createId: () => crypto.randomUUID(),
    getLocale: () => ({
      languageCodes: [language],
      regionCode: REGION_BY_LANGUAGE[language] ?? null,
      uses24HourClock: true,
      firstWeekday: 1,
    }),
    isInForeground: () => isInForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    setForeground(value) {
      isInForeground = value;
      foregroundChanges.emit(value);
    },
    setNativeTheme: () => {},
    openAppSettings: () => void openedUrls.push('app-settings:'),
    openUrl: (url) => void openedUrls.push(url),
  };
}
