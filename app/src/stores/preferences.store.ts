import { getLocales } from 'expo-localization';

import { i18n, resolveLanguage, type Language } from '@/i18n';

import { createPersistedStore } from './persisted-store';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
  hasPromptedForNotifications: boolean;
}

export const usePreferencesStore = createPersistedStore<PreferencesState>({
  name: 'preferences',
  scope: 'device',
  version: 1,
  initialState: { language: null, appearance: 'system', hasPromptedForNotifications: false },
});

export function applyLanguage(): void {
  const language =
    usePreferencesStore.getState().language ?? resolveLanguage(getLocales()[0].languageTag);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
  applyLanguage();
}

export function recordNotificationPrompt(): void {
  usePreferencesStore.setState({ hasPromptedForNotifications: true });
}

export function setAppearance(appearance: Appearance): void {
  usePreferencesStore.setState({ appearance });
}
