import { getCurrentPositionAsync } from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));

const getCurrentPosition = getCurrentPositionAsync as jest.Mock;

it('returns the coordinates of a fix', async () => {
  getCurrentPosition.mockResolvedValue({ coords: { latitude: -8.5, longitude: 115.26 } });

  expect(await location.getPosition()).toEqual({ lat: -8.5, lng: 115.26 });
});

it('returns null when location is switched off', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition()).toBeNull();
});

it('returns null when no fix arrives within the timeout', async () => {
  getCurrentPosition.mockReturnValue(new Promise(() => {}));

  const position = location.getPosition(5000);
  jest.advanceTimersByTime(5000);

  expect(await position).toBeNull();
});
