import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { getLanguage } from '@/i18n';
import { setProfile, type Profile } from '@/stores/session.store';

import { api, getData } from './api/client';
import type { Schema } from './api/types';
import { getRuntime } from './runtime';

const INSTALLATION_ID_KEY = 'device.installationId';

/** Call it after a change to the user's own roles, such as an accepted invitation. */
export async function refreshProfile(): Promise<Profile> {
  const profile = await getData(api.GET('/api/v1/me'));
  setProfile(profile);
  return profile;
}

export async function updateProfile(changes: Schema<'ProfileInput'>): Promise<void> {
  setProfile(await getData(api.PATCH('/api/v1/me', { body: changes })));
}

function getInstallationId(): string {
  const storage = getRuntime().device.keyValueStorage;
  const installationId = storage.getItem(INSTALLATION_ID_KEY) ?? randomUUID();
  storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export async function registerDevice(): Promise<void> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  await api.PUT('/api/v1/me/device-token', { body: { token: getInstallationId(), platform } });
}

/** Refreshes the profile, and gives the server the language for notifications and e-mail. */
export async function syncProfile(): Promise<void> {
  const profile = await refreshProfile();
  if (profile.locale !== getLanguage()) await updateProfile({ locale: getLanguage() });
}
