import type { LocationTracker } from '@/services/location';

import type { FakeEnvironment } from './environment';

export function createFakeLocationTracker(_environment: FakeEnvironment): LocationTracker {
  return {};
}
