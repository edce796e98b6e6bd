import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useOptionalProfile } from '@/hooks/account/useProfile';
import { useMarkNotificationRead } from '@/hooks/notifications/useNotifications';
import { useDevice } from '@/hooks/useDevice';
import { setIntent, useIntentStore } from '@/stores/intent.store';
import {
  resolveWorkspace,
  selectWorkspace,
  useWorkspaceStore,
  type Role,
} from '@/stores/workspace.store';

import { navigationRef } from './navigation-ref';
import { resolveIntent, resolveLink } from './targets';

function handleUrl(url: string | null): void {
  if (url && resolveLink(url)) setIntent({ type: 'link', url });
}

/** Records links and notification taps, including the one that started the app. */
export function useIntentSources(): void {
  const { notifications } = useDevice();

  useEffect(() => {
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const handleTap = (data: Record<string, unknown>): void => {
      setIntent({ type: 'notification', data });
    };
    const coldStartData = notifications.consumeColdStartTap();
    if (coldStartData) handleTap(coldStartData);
    return notifications.addTapListener(handleTap);
  }, [notifications]);
}

/** Opens the recorded intent in a navigator that shows the tabs of `role`. */
export function useIntentNavigation(role: Role, isNavigatorReady: boolean): void {
  const intent = useIntentStore((state) => state.intent);
  const profile = useOptionalProfile();
  const { mutate: markNotificationRead } = useMarkNotificationRead();

  useEffect(() => {
    if (intent === null || !isNavigatorReady) return;
    const target = resolveIntent(intent, profile);
    if (target === null) return;
    if (profile && target.workspace) selectWorkspace(target.workspace);
    // Another role mounts another navigator, which then opens the intent.
    const { workspaceId } = useWorkspaceStore.getState();
    if (profile && resolveWorkspace(profile, workspaceId).role !== role) return;

    setIntent(null);
    if (intent.type === 'notification' && typeof intent.data.notificationId === 'string') {
      markNotificationRead(intent.data.notificationId);
    }
    navigationRef.dispatch(
      CommonActions.navigate(target.name, target.params, { pop: target.name === 'Tabs' }),
    );
  }, [intent, profile, role, isNavigatorReady, markNotificationRead]);
}
