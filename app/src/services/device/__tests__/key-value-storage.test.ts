import { createMMKV, existsMMKV, fakeDisk } from '@dev/testing/fake-mmkv';
import * as SecureStore from 'expo-secure-store';

import { createKeyValueStorage } from '../key-value-storage';

const mockKeychain = new Map<string, string>();

jest.mock('react-native-mmkv', () => jest.requireActual('@dev/testing/fake-mmkv'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItem: jest.fn((name) => mockKeychain.get(name) ?? null),
  setItem: jest.fn((name, value) => mockKeychain.set(name, value)),
}));

function openStorage() {
  const storage = createKeyValueStorage();
  storage.open?.();
  return storage;
}

beforeEach(() => {
  mockKeychain.clear();
  fakeDisk.files.clear();
  fakeDisk.remainingWriteCount = Infinity;
});

it('returns a stored value', () => {
  const storage = openStorage();

  storage.setItem('cart', '{"qty":2}');

  expect(storage.getItem('cart')).toBe('{"qty":2}');
  expect(storage.getAllKeys()).toEqual(['cart']);
});

it('returns null for a removed key', () => {
  const storage = openStorage();
  storage.setItem('cart', '{}');

  storage.removeItem('cart');

  expect(storage.getItem('cart')).toBeNull();
});

describe('encryption', () => {
  it('uses AES-256 with a 32-byte key that never leaves the phone', () => {
    openStorage();

    const [, encryptionKey, options] = jest.mocked(SecureStore.setItem).mock.calls[0]!;
    expect(Buffer.byteLength(encryptionKey)).toBe(32);
    expect(options).toEqual({ keychainAccessible: 'thisDeviceOnly' });
    expect([...fakeDisk.files.values()]).toMatchObject([
      { configuration: { encryptionKey, encryptionType: 'AES-256' } },
    ]);
  });

  it('reads a value at the next launch', () => {
    openStorage().setItem('cart', '{}');

    expect(openStorage().getItem('cart')).toBe('{}');
  });

  it('starts empty from a backup that lacks the key', () => {
    openStorage().setItem('cart', '{}');

    mockKeychain.clear();

    expect(openStorage().getAllKeys()).toEqual([]);
  });

  it('opens the data on the attempt after a keychain failure', () => {
    openStorage().setItem('cart', '{}');
    jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
      throw new Error('The keychain is locked.');
    });

    const storage = createKeyValueStorage();

    expect(storage.open).toThrow('The keychain is locked.');

    expect(storage.getItem('cart')).toBe('{}');
  });
});

describe('the unencrypted file of version 1.0', () => {
  const STORED_VALUES = { 'device.outbox': '["Towels"]', 'user.cart': '{"qty":2}' };

  function readValues() {
    const storage = openStorage();
    return Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getItem(key)]));
  }

  beforeEach(() => {
    const file = createMMKV({ id: 'tamiu' });
    Object.entries(STORED_VALUES).forEach(([key, value]) => file.set(key, value));
  });

  it('opens whole', () => {
    expect(readValues()).toMatchObject(STORED_VALUES);
  });

  it.each([0, 1, 2, 3])('opens whole when the app was killed after %d writes', (writeCount) => {
    fakeDisk.remainingWriteCount = writeCount;
    expect(openStorage).toThrow('killed');
    fakeDisk.remainingWriteCount = Infinity;

    expect(readValues()).toMatchObject(STORED_VALUES);
  });

  it('is emptied at the first launch', () => {
    openStorage();

    expect(createMMKV({ id: 'tamiu' }).getAllKeys()).toEqual([]);
  });

  it('is deleted at the second launch', () => {
    openStorage();
    openStorage();

    expect(existsMMKV('tamiu')).toBe(false);
  });
});
