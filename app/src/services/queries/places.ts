import { queryOptions } from '@tanstack/react-query';

import { api, getItems } from '../api/client';
import { fetchTaggedList, type TaggedList } from '../api/tagged-list';
import type { Schema } from '../api/types';

export type Place = Schema<'PlaceReply'>;

export const PLACES_KEY = ['places'] as const;

export const placeListQuery = queryOptions({
  queryKey: [...PLACES_KEY, 'visible'],
  queryFn: ({ client, queryKey }) =>
    fetchTaggedList(client.getQueryData<TaggedList<Place>>(queryKey), (options) =>
      api.GET('/api/v1/places', options),
    ),
  select: (list) => list.items,
  meta: { isPublic: true },
});

/** Hidden places too, for agents. */
export const allPlacesQuery = queryOptions({
  queryKey: [...PLACES_KEY, 'all'],
  queryFn: () => getItems(api.GET('/api/v1/places/all')),
});
