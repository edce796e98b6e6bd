import type { NotificationData, NotificationsAdapter } from '@/services/device/types';

import { grantedPermission } from './permissions';

const BANNER_DURATION_MS = 5000;

/** Draws each notification as a banner over the status bar. Its style is in public/index.html. */
export function createFakeNotifications(): NotificationsAdapter {
  const tapListeners = new Set<(data: NotificationData) => void>();
  const tray = document.createElement('aside');
  tray.id = 'notification-tray';
  tray.ariaLabel = 'System notifications';
  document.body.append(tray);

  return {
    ...grantedPermission,
    async showNotification({ title, body, data }) {
      const banner = document.createElement('button');
      const heading = document.createElement('strong');
      heading.textContent = title;
      banner.append(heading, body);
      banner.onclick = () => {
        banner.remove();
        tapListeners.forEach((listener) => listener(data));
      };
      tray.append(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    consumeColdStartTap: () => null,
    clearNotifications: async () => tray.replaceChildren(),
  };
}
