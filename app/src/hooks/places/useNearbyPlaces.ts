import { useDeferredValue, useMemo } from 'react';

import type { PlaceCategory } from '@/constants/place-categories';
import type { Coordinates } from '@/services/device/types';
import type { Place } from '@/services/queries/places';
import { formatArea } from '@/utils/areas';
import { computeDistanceKm } from '@/utils/geography';
import { filterBySearch } from '@/utils/search';

import { usePlaces } from './usePlaces';

export type NearbyPlace = Place & { distanceKm: number };

export interface PlaceFilter {
  category: PlaceCategory | null;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export const NO_FILTER: PlaceFilter = { category: null, searchText: null };

/** The places that match `filter`, nearest to `origin` first. */
export function useNearbyPlaces(origin: Coordinates, filter: PlaceFilter) {
  const query = usePlaces();
  // The search field and the chips respond first; the map and the list follow.
  const { category, searchText } = useDeferredValue(filter);

  const sortedPlaces = useMemo<NearbyPlace[]>(
    () =>
      (query.data ?? [])
        .map((place) => ({ ...place, distanceKm: computeDistanceKm(origin, place.location) }))
        .sort((first, second) => first.distanceKm - second.distanceKm),
    [query.data, origin],
  );
  const places = useMemo(
    () =>
      filterBySearch(
        sortedPlaces.filter((place) => category === null || place.category === category),
        searchText ?? '',
        (place) => `${place.name} ${formatArea(place.area)}`,
      ),
    [sortedPlaces, category, searchText],
  );
  return { query, places };
}
