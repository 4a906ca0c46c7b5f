import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [key: string, text: string | null])[]>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export function createDeviceStorage(): KeyValueStorage {
  return AsyncStorage;
}
