import { useMutation, usePrefetchQuery, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import { resolvePhotoId } from '@/services/api/media';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { allPlacesQuery, placeListQuery, PLACES_KEY, type Place } from '@/services/queries/places';

export type PlaceDraft = Omit<Schema<'PlaceInput'>, 'photoId'> & { photoUrl: string | null };

export function usePlaces() {
  return useQuery(placeListQuery);
}

/** Caches the places early, so that Explore works offline before its first visit. */
export function usePrefetchPlaces(): void {
  usePrefetchQuery(placeListQuery);
}

export function useAllPlaces() {
  return useQuery(allPlacesQuery);
}

/** Without `place`, saving creates one. */
export function useSavePlace(place?: Place) {
  return useMutation({
    async mutationFn({ photoUrl, ...fields }: PlaceDraft) {
      const body = { ...fields, photoId: await resolvePhotoId(photoUrl, place?.photo) };
      if (!place) return api.POST('/api/v1/places', { body });
      return api.PUT('/api/v1/places/{placeId}', { params: { path: { placeId: place.id } }, body });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PLACES_KEY }),
  });
}
