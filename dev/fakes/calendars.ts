import type { Calendars } from '@/services/calendars';

import type { FakeEnvironment } from './environment';

export function createFakeCalendars(_environment: FakeEnvironment): Calendars {
  return {};
}
