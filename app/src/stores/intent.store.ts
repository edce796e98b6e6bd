import { create } from 'zustand';

/** A wish to open a screen. It waits here until a user is signed in and the navigator is ready. */
export type Intent =
  { type: 'link'; url: string } | { type: 'notification'; data: Record<string, unknown> };

export const useIntentStore = create<{ intent: Intent | null }>(() => ({ intent: null }));

export function setIntent(intent: Intent | null): void {
  useIntentStore.setState({ intent });
}
