import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from '../links';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  canOpenURL: jest.fn(async () => false),
}));

it('dials a number without its formatting', async () => {
  await links.callPhoneNumber('+62 (361) 555-0100');

  expect(openURL).toHaveBeenCalledWith('tel:+623615550100');
});

it("hands the destination to the platform's maps app", async () => {
  await links.openDirections({ lat: -8.5, lng: 115.26 });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ ios: 'maps://?daddr=-8.5,115.26', android: 'geo:0,0?q=-8.5,115.26' }),
  );
});

it('escapes a street address for the maps app', async () => {
  await links.openDirections('Ibu & Anak, Kuta');

  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/=Ibu%20%26%20Anak%2C%20Kuta$/));
});

it('returns false when no app handles the link', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));

  expect(await links.callPhoneNumber('112')).toBe(false);
});

it('reports no failure when the user cancels the call prompt on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));
  jest.mocked(canOpenURL).mockResolvedValueOnce(true);

  expect(await links.callPhoneNumber('112')).toBe(true);
});
