import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStorage } from './storage';

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

// Background tasks run while the phone is locked, and a token must not move to another phone with a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceSecureStorage(): SecureStorage {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, text) => setItemAsync(key, text, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}
