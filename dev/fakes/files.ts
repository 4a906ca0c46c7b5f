import type { Files } from '@/services/files';

import type { FakeEnvironment } from './environment';

export function createFakeFiles(_environment: FakeEnvironment): Files {
  return {};
}
