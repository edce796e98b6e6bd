import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

import { KEYCHAIN_OPTIONS } from './secure-storage';
import type { KeyValueStorage } from './types';

const STORAGE_ID = 'tamiu.encrypted';
/** The unencrypted file of version 1.0. */
const PLAINTEXT_STORAGE_ID = 'tamiu';
const IMPORT_MARKER_KEY = 'device.hasImportedPlaintext';
const ENCRYPTION_KEY_NAME = 'storage.encryptionKey';
// MMKV takes its AES-256 key as text and ignores all but 32 bytes, which is 24 bytes in Base64.
const ENCRYPTION_KEY_BYTE_COUNT = 24;

/** A failed keychain read throws, so it is never taken for a missing key. */
function loadEncryptionKey(): string {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, KEYCHAIN_OPTIONS);
  if (storedKey !== null) return storedKey;

  // A backup of another phone brings the file without its key.
  deleteMMKV(STORAGE_ID);
  const bytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT));
  const key = btoa(String.fromCharCode(...bytes));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, key, KEYCHAIN_OPTIONS);
  return key;
}

/** The source stays whole until the marker is set, so an interrupted import starts again. */
function importPlaintextStorage(storage: MMKV): void {
  const source = createMMKV({ id: PLAINTEXT_STORAGE_ID });
  for (const key of source.getAllKeys()) {
    const value = source.getString(key);
    if (value !== undefined) storage.set(key, value);
  }
  storage.set(IMPORT_MARKER_KEY, true);
  // The next launch deletes the file: `deleteMMKV` would free an instance that still has listeners.
  source.clearAll();
}

function openEncryptedStorage(): MMKV {
  const encryptionKey = loadEncryptionKey();
  const storage = createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });
  if (storage.contains(IMPORT_MARKER_KEY)) deleteMMKV(PLAINTEXT_STORAGE_ID);
  else if (existsMMKV(PLAINTEXT_STORAGE_ID)) importPlaintextStorage(storage);
  return storage;
}

export function createKeyValueStorage(): KeyValueStorage {
  let storage: MMKV | undefined;
  const getStorage = (): MMKV => (storage ??= openEncryptedStorage());
  return {
    open: () => void getStorage(),
    getItem: (key) => getStorage().getString(key) ?? null,
    setItem: (key, value) => getStorage().set(key, value),
    removeItem: (key) => void getStorage().remove(key),
    getAllKeys: () => getStorage().getAllKeys(),
  };
}
