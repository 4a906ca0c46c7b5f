import type { SecureStorage } from '@/services/secureStorage';

import type { FakeEnvironment } from './environment';

export function createFakeSecureStorage(_environment: FakeEnvironment): SecureStorage {
  return {};
}
