import { useProfileStore, useSessionStore, type Profile } from '@/stores/session.store';

/** The signed-in user's profile, or null. For screens that are also open when signed out. */
export function useOptionalProfile(): Profile | null {
  const isSignedIn = useSessionStore(({ token }) => token !== null);
  return useProfileStore(({ profile }) => (isSignedIn ? profile : null));
}

export function useUserId(): string | null {
  return useOptionalProfile()?.id ?? null;
}

export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (profile === null) throw new Error('useProfile needs a signed-in user.');
  return profile;
}
