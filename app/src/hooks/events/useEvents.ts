import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import { resolvePhotoId } from '@/services/api/media';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import {
  allEventsQuery,
  eventListQuery,
  EVENTS_KEY,
  type CalendarEvent,
} from '@/services/queries/events';

export type EventDraft = Omit<Schema<'EventInput'>, 'photoId'> & { photoUrl: string | null };

export function useEvents() {
  return useQuery(eventListQuery);
}

export function useAllEvents() {
  return useQuery(allEventsQuery);
}

/** Without `event`, saving creates one. */
export function useSaveEvent(event?: CalendarEvent) {
  return useMutation({
    async mutationFn({ photoUrl, ...fields }: EventDraft) {
      const body = { ...fields, photoId: await resolvePhotoId(photoUrl, event?.photo) };
      if (!event) return api.POST('/api/v1/events', { body });
      return api.PUT('/api/v1/events/{eventId}', { params: { path: { eventId: event.id } }, body });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: EVENTS_KEY }),
  });
}
