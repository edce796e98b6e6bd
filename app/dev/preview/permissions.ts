import type { PermissionAdapter } from '@/services/device/types';

export const grantedPermission: PermissionAdapter = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};
