import { createContext, useContext } from 'react';

import type { DeviceAdapters } from '@/services/device/types';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const device = useContext(DeviceContext);
  if (device === null) {
    throw new Error('useDevice must be called inside <DeviceContext value={adapters}>.');
  }
  return device;
}
