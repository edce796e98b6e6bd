import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProfile } from '@/hooks/account/useProfile';
import { useDevice } from '@/hooks/useDevice';
import { queryClient } from '@/services/cache/query-client';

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

/** Shows the system's prompt to a signed-in user who has never answered it. */
export function useNotificationPermissionPrompt(): void {
  const { pushEnabled } = useProfile();
  const { status, requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (pushEnabled && status === 'undetermined') requestPermission();
  }, [pushEnabled, status, requestPermission]);
}
