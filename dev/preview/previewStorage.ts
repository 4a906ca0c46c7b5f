import type { KeyValueStorage } from '@/services/storage';

const STORE_NAME = 'entries';

function toPromise<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Stores in IndexedDB, since localStorage is too small for years of data. */
export async function openPreviewStorage(shouldErase: boolean): Promise<KeyValueStorage> {
  const openRequest = indexedDB.open('kadran');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await toPromise(openRequest);
  const getStore = (mode?: IDBTransactionMode) =>
    database.transaction(STORE_NAME, mode, { durability: 'relaxed' }).objectStore(STORE_NAME);
  const readText = async (store: IDBObjectStore, key: string): Promise<string | null> =>
    (await toPromise(store.get(key))) ?? null;
  if (shouldErase) await toPromise(getStore('readwrite').clear());

  return {
    getItem: (key) => readText(getStore(), key),
    multiGet(keys) {
      const store = getStore();
      return Promise.all(keys.map(async (key) => [key, await readText(store, key)] as const));
    },
    setItem: async (key, text) => void (await toPromise(getStore('readwrite').put(text, key))),
    removeItem: (key) => toPromise(getStore('readwrite').delete(key)),
    getAllKeys: async () => (await toPromise(getStore().getAllKeys())).map(String),
  };
}
