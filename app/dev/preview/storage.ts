import type { KeyValueStorage, SecureStorage } from '@/services/device/types';

/** `sessionStorage` belongs to one tab, so a guest and a staff member can sit side by side. */
export function createTabStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getItem: (key) => sessionStorage.getItem(prefix + key),
    setItem: (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: (key) => sessionStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** With `?keychain=locked` in the URL, it fails to open, as on a phone with an unreadable keychain. */
export const fakeKeyValueStorage: KeyValueStorage = {
  ...createTabStorage('storage'),
  open() {
    if (new URLSearchParams(location.search).get('keychain') === 'locked') {
      throw new Error('The keychain is locked, because the URL has keychain=locked.');
    }
  },
};

const secureValues = createTabStorage('secure');

export const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => secureValues.getItem(key),
  setItem: async (key, value) => secureValues.setItem(key, value),
  removeItem: async (key) => secureValues.removeItem(key),
};
