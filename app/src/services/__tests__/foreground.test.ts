import { startTestServices } from '@dev/testing/test-runtime';
import { getLocales, type Locale } from 'expo-localization';
import { AppState } from 'react-native';

import { getLanguage } from '@/i18n';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]) }));

it("follows a change of the phone's language on returning to the foreground", async () => {
  await startTestServices({ role: null });
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'id-ID' } as Locale]);

  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));

  expect(getLanguage()).toBe('id');
});
