import { queryOptions } from '@tanstack/react-query';

import { api, getItems } from '../api/client';
import { fetchTaggedList, type TaggedList } from '../api/tagged-list';
import type { Schema } from '../api/types';

export type CalendarEvent = Schema<'EventReply'>;

export const EVENTS_KEY = ['events'] as const;

export const eventListQuery = queryOptions({
  queryKey: [...EVENTS_KEY, 'visible'],
  queryFn: ({ client, queryKey }) =>
    fetchTaggedList(client.getQueryData<TaggedList<CalendarEvent>>(queryKey), (options) =>
      api.GET('/api/v1/events', options),
    ),
  select: (list) => list.items,
  meta: { isPublic: true },
});

/** Hidden events too, for agents. */
export const allEventsQuery = queryOptions({
  queryKey: [...EVENTS_KEY, 'all'],
  queryFn: () => getItems(api.GET('/api/v1/events/all')),
});
