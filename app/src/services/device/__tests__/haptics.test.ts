import { notificationAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it.each(['success', 'error'] as const)('plays the system feedback for %s', (kind) => {
  haptics.triggerHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});
