import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('keeps a value out of backups that move to another phone', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
