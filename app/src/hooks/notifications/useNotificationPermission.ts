import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProfile } from '@/hooks/account/useProfile';
import { useDevice } from '@/hooks/useDevice';
import { queryClient } from '@/services/cache/query-client';
import { recordNotificationPrompt, usePreferencesStore } from '@/stores/preferences.store';

const PERMISSION_KEY = ['notificationPermission'];

/** It is read again when the app returns from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (newStatus) => queryClient.setQueryData(PERMISSION_KEY, newStatus),
  });
  return { status, requestPermission };
}

/** Shows the system's prompt once on this phone, after a sign-in. */
export function useNotificationPermissionPrompt(): void {
  const { pushEnabled } = useProfile();
  const { status, requestPermission } = useNotificationPermission();
  const hasPrompted = usePreferencesStore((state) => state.hasPromptedForNotifications);
  // Android 13 and later report `denied`, not `undetermined`, before the first prompt.
  const canPrompt = status === 'undetermined' || status === 'denied';

  useEffect(() => {
    if (!pushEnabled || !canPrompt || hasPrompted) return;
    recordNotificationPrompt();
    requestPermission();
  }, [pushEnabled, canPrompt, hasPrompted, requestPermission]);
}
