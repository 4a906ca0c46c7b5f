import type { MapProvider } from '@/services/map';

import type { FakeEnvironment } from './environment';

export function createFakeMapProvider(_environment: FakeEnvironment): MapProvider {
  return {};
}
