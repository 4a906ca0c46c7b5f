import type { Identity } from '@/services/identity';

import type { FakeEnvironment } from './environment';

export function createFakeIdentity(_environment: FakeEnvironment): Identity {
  return {};
}
