import type { Watch } from '@/services/watch';

import type { FakeEnvironment } from './environment';

export function createFakeWatch(_environment: FakeEnvironment): Watch {
  return {};
}
