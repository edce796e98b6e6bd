import { queryOptions } from '@tanstack/react-query';

import { api, getData } from '../api/client';
import { fetchAllPages, getPagedQueryOptions, MAX_PAGE_SIZE, type Page } from '../api/pagination';
import type { paths } from '../api/schema.generated';
import type { Schema } from '../api/types';
import { updateQueries, upsertEntity } from '../cache/entities';
import { queryClient } from '../cache/query-client';

type ServiceRequest = Schema<'ServiceRequestReply'>;
export type RequestChannel = Schema<'RequestChannel'>;
export type RequestNote = Schema<'RequestNoteReply'>;

const QUEUE_PATH = '/api/v1/properties/{propertyId}/service-requests';
export type QueueQuery = NonNullable<paths[typeof QUEUE_PATH]['get']['parameters']['query']>;

export const OPEN_QUEUE_KEY = ['queue', 'open'];
const FINISHED_QUEUE_KEY = ['queue', 'finished'];

function fetchQueuePage(propertyId: string, query: QueueQuery): Promise<Page<ServiceRequest>> {
  return getData(api.GET(QUEUE_PATH, { params: { path: { propertyId }, query } }));
}

/** Every open request, so that counts and filters work at once and offline. */
export function getOpenQueueQuery(propertyId: string) {
  return queryOptions({
    queryKey: [...OPEN_QUEUE_KEY, propertyId],
    queryFn: () =>
      fetchAllPages((cursor) => fetchQueuePage(propertyId, { cursor, limit: MAX_PAGE_SIZE })),
  });
}

export function getFinishedQueueQuery(propertyId: string, filters: QueueQuery) {
  return getPagedQueryOptions([...FINISHED_QUEUE_KEY, propertyId, filters], (cursor) =>
    fetchQueuePage(propertyId, { ...filters, scope: 'finished', cursor }),
  );
}

/** A closed request stays in the open list until its next fetch, so no late event reopens it. */
export function storeQueuedRequest(request: ServiceRequest): void {
  updateQueries<ServiceRequest[]>(getOpenQueueQuery(request.propertyId).queryKey, (requests) =>
    upsertEntity(requests, request),
  );
  if (request.closedAt !== null) {
    void queryClient.invalidateQueries({ queryKey: [...FINISHED_QUEUE_KEY, request.propertyId] });
  }
}

export function getRequestNotesQuery(requestId: string) {
  return queryOptions({
    queryKey: ['requestNotes', requestId],
    queryFn: async () => {
      const params = { path: { requestId } };
      return (await getData(api.GET('/api/v1/service-requests/{requestId}/activity', { params })))
        .notes;
    },
  });
}

export function storeRequestNote(note: RequestNote): void {
  updateQueries<RequestNote[]>(getRequestNotesQuery(note.requestId).queryKey, (notes) =>
    notes.some(({ id }) => id === note.id) ? notes : [...notes, note],
  );
}
