import { queryOptions } from '@tanstack/react-query';

import { api, getData } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { fetchAllPages, MAX_PAGE_SIZE } from '../api/pagination';
import type { Schema } from '../api/types';
import { storeEntity, updateQueries, upsertEntity } from '../cache/entities';
import { queryClient } from '../cache/query-client';
import { markDelivered } from '../outbox/entries';
import { OPEN_QUEUE_KEY, storeQueuedRequest } from './queue';
import { getStatementQuery } from './stays';

export type ServiceRequest = Schema<'ServiceRequestReply'>;
export type RequestLine = Schema<'RequestLineReply'>;
export type RequestStatus = Schema<'RequestStatus'>;

export const REQUESTS_KEY = ['serviceRequests'];
const STAY_REQUESTS_KEY = [...REQUESTS_KEY, 'stay'];

/** All requests of a stay, newest first. */
export function getStayRequestsQuery(stayId: string) {
  return queryOptions({
    queryKey: [...STAY_REQUESTS_KEY, stayId],
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(
          api.GET('/api/v1/stays/{stayId}/service-requests', {
            params: { path: { stayId }, query: { cursor, limit: MAX_PAGE_SIZE } },
          }),
        ),
      ),
  });
}

function findListedRequest(requestId: string): ServiceRequest | undefined {
  return [STAY_REQUESTS_KEY, OPEN_QUEUE_KEY]
    .flatMap((queryKey) => queryClient.getQueriesData<ServiceRequest[]>({ queryKey }))
    .flatMap(([, requests]) => requests ?? [])
    .find(({ id }) => id === requestId);
}

export function getRequestQuery(requestId: string) {
  return queryOptions({
    queryKey: [...REQUESTS_KEY, 'detail', requestId],
    queryFn: () =>
      getData(api.GET('/api/v1/service-requests/{requestId}', { params: { path: { requestId } } })),
    // A listed request opens at once, also offline, and is then refetched.
    initialData: () => findListedRequest(requestId),
    initialDataUpdatedAt: 0,
  });
}

/** Writes a request from a reply or a socket event to every query that shows it. */
export function storeRequest(request: ServiceRequest): void {
  storeEntity(getRequestQuery(request.id).queryKey, request);
  if (request.stayId !== null) {
    updateQueries<ServiceRequest[]>(getStayRequestsQuery(request.stayId).queryKey, (requests) =>
      upsertEntity(requests, request),
    );
    void queryClient.invalidateQueries({ queryKey: getStatementQuery(request.stayId).queryKey });
  }
  storeQueuedRequest(request);
  markDelivered(request.clientId, request.id);
}

export async function transitionRequest(
  requestId: string,
  body: Schema<'TransitionInput'>,
): Promise<ServiceRequest> {
  try {
    const request = await getData(
      api.POST('/api/v1/service-requests/{requestId}/transitions', {
        params: { path: { requestId } },
        body,
      }),
    );
    storeRequest(request);
    return request;
  } catch (error) {
    if (hasErrorCode(error, 'status_conflict')) storeRequest(error.current as ServiceRequest);
    throw error;
  }
}
