import type { PermissionResponse } from 'expo';

import type { PermissionAdapter, PermissionStatus } from './types';

function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}

export function createPermissionAdapter(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    getPermission: async () => toPermissionStatus(await getResponse()),
    requestPermission: async () => toPermissionStatus(await requestResponse()),
  };
}
