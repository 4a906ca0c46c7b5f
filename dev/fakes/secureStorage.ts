import type { SecureStorage } from '@/services/secureStorage';

import type { FakeEnvironment } from './environment';

const KEY_PREFIX = 'fakeSecureStorage/';

/** Uses the ordinary storage, so that it survives a restart. */
export function createFakeSecureStorage({ storage }: FakeEnvironment): SecureStorage {
  return {
    getItem: (key) => storage.getItem(KEY_PREFIX + key),
    setItem: (key, text) => storage.setItem(KEY_PREFIX + key, text),
    removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
  };
}
