import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCurrentStay } from '@/hooks/stays/useGuestStays';
import { useDevice } from '@/hooks/useDevice';
import type { Schema } from '@/services/api/types';
import type { Coordinates, LocationAdapter } from '@/services/device/types';
import { isOnBali } from '@/utils/geography';

const LOCATION_TIMEOUT_MS = 10_000;

export interface HomeOrigin {
  kind: Schema<'PropertyType'> | 'capital';
  name: string;
  location: Coordinates;
}

export type Origin = HomeOrigin | { kind: 'phone'; location: Coordinates };

/** Why the phone's location is not used. */
export type LocationFailure = 'denied' | 'blocked' | 'unavailable' | 'outsideBali';

const CAPITAL: HomeOrigin = {
  kind: 'capital',
  name: 'Denpasar',
  location: { lat: -8.65, lng: 115.2167 },
};

/** The guest's property, or the capital for a guest without a stay. */
export function useHomeOrigin(): HomeOrigin {
  const property = useCurrentStay()?.property;
  return useMemo(() => {
    if (!property) return CAPITAL;
    const { type, name, lat, lng } = property;
    return { kind: type, name, location: { lat, lng } };
  }, [property]);
}

async function locatePhone(
  adapter: LocationAdapter,
): Promise<{ origin?: Origin; failure?: LocationFailure }> {
  if ((await adapter.requestPermission()) !== 'granted') return {};
  const location = await adapter.getPosition(LOCATION_TIMEOUT_MS);
  if (!location) return { failure: 'unavailable' };
  return isOnBali(location) ? { origin: { kind: 'phone', location } } : { failure: 'outsideBali' };
}

/** The point that Explore sorts from. Only `locateMe` asks for permission. */
export function useExploreOrigin() {
  const { location: adapter } = useDevice();
  const home = useHomeOrigin();
  // A query, so that it is read again when the guest returns from the system settings.
  const permission = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => adapter.getPermission(),
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });
  const positioning = useMutation({
    mutationFn: () => locatePhone(adapter),
    onSettled: () => permission.refetch(),
  });

  function getFailure(): LocationFailure | undefined {
    if (positioning.isPending || positioning.data?.origin) return undefined;
    if (permission.data === 'denied' || permission.data === 'blocked') return permission.data;
    // A dismissed prompt leaves the permission undetermined.
    if (positioning.data && permission.data === 'undetermined')
      return positioning.data.failure ?? 'denied';
    return positioning.isError ? 'unavailable' : positioning.data?.failure;
  }

  return {
    home,
    origin: positioning.data?.origin ?? home,
    failure: getFailure(),
    isLocating: positioning.isPending,
    locateMe: () => positioning.mutate(),
    returnHome: positioning.reset,
  };
}
