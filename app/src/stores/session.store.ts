import { create } from 'zustand';

import type { Schema } from '@/services/api/types';

import { createPersistedStore } from './persisted-store';

export type Profile = Schema<'ProfileReply'>;

export type EndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  token: string | null;
  /** Why the last session ended. Sign in shows it. */
  endReason: EndReason | null;
}

/** The token's only durable copy is in secure storage. */
export const useSessionStore = create<SessionState>(() => ({ token: null, endReason: null }));

/** It outlives an expired session, so that the next sign-in can tell whether the user is the same. */
export const useProfileStore = createPersistedStore<{ profile: Profile | null }>({
  name: 'profile',
  scope: 'user',
  version: 1,
  initialState: { profile: null },
});

export function getToken(): string | null {
  return useSessionStore.getState().token;
}

/** The signed-in user's id, or null. */
export function getUserId(): string | null {
  return (getToken() && useProfileStore.getState().profile?.id) ?? null;
}

export function setProfile(profile: Profile): void {
  useProfileStore.setState({ profile });
}

/** `services/session.ts` reacts by closing the socket and erasing the user's data. */
export function clearSession(endReason: EndReason): void {
  useSessionStore.setState({ token: null, endReason });
}
