import type { Widgets } from '@/services/widgets';

import type { FakeEnvironment } from './environment';

export function createFakeWidgets(_environment: FakeEnvironment): Widgets {
  return {};
}
