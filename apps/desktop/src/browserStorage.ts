import type { SecureStorage } from '@wildland/app/src/services/SecureStorage';
import { createStore, del, get, set } from 'idb-keyval';

export function createBrowserStorage(storageName: string): SecureStorage {
  const store = createStore(`${storageName}-secrets`, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
