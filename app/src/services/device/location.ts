import * as Location from 'expo-location';

import { createPermissionAdapter } from './permissions';
import type { Coordinates, LocationAdapter } from './types';

const DEFAULT_TIMEOUT_MS = 10_000;

/** expo-location has no timeout of its own, and waits indefinitely indoors. */
function getPosition(timeoutMs = DEFAULT_TIMEOUT_MS): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  ...createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  getPosition,
};
