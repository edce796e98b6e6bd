import type { Intent } from '@/stores/intent.store';
import type { Profile } from '@/stores/session.store';

import { registry } from './registry';
import type { Target } from './types';

// The last two segments, so that `tamiu://join/K7M4XQ` and `https://<server>/join/K7M4XQ` agree.
const LINK_PATH = /\/([a-z-]+)\/([\w-]+)\/?(?:[?#].*)?$/;

export function resolveLink(url: string): Target | null {
  const [, segment, value] = LINK_PATH.exec(url) ?? [];
  const resolver = Object.entries(registry.links).find(([name]) => name === segment)?.[1];
  return resolver && value ? resolver(value) : null;
}

/** A notification of an unknown kind, from a newer server, opens the inbox. */
function resolveNotification(data: Record<string, unknown>, profile: Profile): Target {
  const getValue = (key: string): string => String(data[key] ?? '');
  return registry.notifications[getValue('kind')]?.(getValue, profile) ?? { name: 'Notifications' };
}

/** Returns null while the intent's screen needs a sign-in. */
export function resolveIntent(intent: Intent, profile: Profile | null): Target | null {
  if (intent.type === 'notification') return profile && resolveNotification(intent.data, profile);
  const target = resolveLink(intent.url);
  return target && (profile || target.name in registry.publicScreens) ? target : null;
}
