import {
  buildClubSource,
  buildHolidaySource,
  buildLinkSource,
  putSource,
} from '@/features/sources/sourceRecords';
import type { RecordChange } from '@/lib/records/types';
import { getLocalDate } from '@/lib/time/localDate';

import type { DemoContext } from './types';

/** Subscriptions whose events the app fetches from the development server. */
export function buildDemoSources({ nowMs, language }: DemoContext, apiBaseUrl: string): RecordChange[] {
  const [areaCode, areaName] = language === 'tr' ? ['TR', 'Türkiye'] : ['DE-BE', 'Berlin'];
  return [
    buildLinkSource(`${apiBaseUrl}/dev/calendar.ics?today=${getLocalDate(nowMs)}`, 'Team calendar'),
    buildClubSource({ id: 'bayern-munchen', name: 'FC Bayern München' }),
    { ...buildClubSource({ id: 'galatasaray', name: 'Galatasaray' }), color: 'orange' },
    buildHolidaySource(areaCode, 'public', areaName),
    buildHolidaySource(areaCode, 'school', areaName),
  ].map(putSource);
}
