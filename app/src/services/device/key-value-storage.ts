import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from './types';

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV({ id: 'tamiu' });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => void storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
