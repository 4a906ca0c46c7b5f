import type { KeyValueStorage } from '@/services/storage';

export function createFakeStorage(textByKey = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => textByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, textByKey.get(key) ?? null]),
    setItem: async (key, text) => void textByKey.set(key, text),
    removeItem: async (key) => void textByKey.delete(key),
    getAllKeys: async () => [...textByKey.keys()],
  };
}
