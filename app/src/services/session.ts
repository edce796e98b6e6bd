import { Image } from 'expo-image';

import { setIntent } from '@/stores/intent.store';
import { clearUserStores } from '@/stores/persisted-store';
import {
  clearSession,
  getToken,
  getUserId,
  setProfile,
  useProfileStore,
  useSessionStore,
  type EndReason,
  type Profile,
} from '@/stores/session.store';

import { api, getData } from './api/client';
import { clearPrivateCache } from './cache/persistence';
import { reportError } from './crash-reports';
import { deleteEntries } from './outbox/entries';
import { getRuntime } from './runtime';

const TOKEN_KEY = 'session.token';

function getAuthorization(token: string | null): { headers: Record<string, string> } {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export async function restoreSession(): Promise<void> {
  const { secureStorage } = getRuntime().device;
  const storedToken = await secureStorage.getItem(TOKEN_KEY).catch(reportError);
  // The iOS keychain outlives an uninstall. A token without a profile is from an earlier install.
  const token = (useProfileStore.getState().profile && storedToken) ?? null;
  useSessionStore.setState({ token, endReason: null });
}

export async function storeSession(token: string, profile: Profile): Promise<void> {
  await getRuntime().device.secureStorage.setItem(TOKEN_KEY, token);
  setProfile(profile);
}

/** Signs in with the `token` that an auth route returned. */
export async function startSession({ token }: { token: string }): Promise<void> {
  const profile = await getData(api.GET('/api/v1/me', getAuthorization(token)));
  if (useProfileStore.getState().profile?.id !== profile.id) {
    clearPrivateCache(getRuntime().device.keyValueStorage);
    clearUserStores();
  }
  await storeSession(token, profile);
  useSessionStore.setState({ token, endReason: null });
}

/** Erases what any ended session leaves behind. The outbox and drafts wait for the same user. */
export function eraseSessionData(): void {
  const { secureStorage, keyValueStorage, notifications } = getRuntime().device;
  clearPrivateCache(keyValueStorage);
  Promise.all([
    secureStorage.removeItem(TOKEN_KEY),
    notifications.clearNotifications(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]).catch(reportError);
}

function forgetUser(userId: string | null, endReason: EndReason): void {
  clearSession(endReason);
  deleteEntries((entry) => entry.userId === userId);
  clearUserStores();
  setIntent(null);
}

/** Works offline too: the phone forgets the token, and the server's row then expires unused. */
export function signOut(): void {
  const authorization = getAuthorization(getToken());
  forgetUser(getUserId(), 'signedOut');
  api.POST('/api/v1/auth/sign-out', authorization).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  const userId = getUserId();
  // The server closes the socket first, which can end the session before this reply arrives.
  await api.DELETE('/api/v1/me', getAuthorization(getToken()));
  forgetUser(userId, 'accountDeleted');
}
