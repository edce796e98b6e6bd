import { useMutation, useQuery } from '@tanstack/react-query';

import { api, getData, getItems } from '@/services/api/client';
import { getRequestNotesQuery, storeRequestNote } from '@/services/queries/queue';
import { storeRequest } from '@/services/queries/service-requests';

export function useAssignees(propertyId: string) {
  return useQuery({
    queryKey: ['assignees', propertyId],
    queryFn: () =>
      getItems(
        api.GET('/api/v1/properties/{propertyId}/staff', { params: { path: { propertyId } } }),
      ),
  });
}

export function useAssignRequest(requestId: string) {
  return useMutation({
    mutationFn: (assigneeId: string) =>
      getData(
        api.PUT('/api/v1/service-requests/{requestId}/assignee', {
          params: { path: { requestId } },
          body: { assigneeId },
        }),
      ),
    onSuccess: storeRequest,
  });
}

export function useRequestNotes(requestId: string) {
  return useQuery(getRequestNotesQuery(requestId));
}

export function useAddRequestNote(requestId: string) {
  return useMutation({
    mutationFn: (body: string) =>
      getData(
        api.POST('/api/v1/service-requests/{requestId}/notes', {
          params: { path: { requestId } },
          body: { body },
        }),
      ),
    onSuccess: storeRequestNote,
  });
}

export function useRejectReasons() {
  return useQuery({
    queryKey: ['rejectReasons'],
    queryFn: () => getItems(api.GET('/api/v1/reject-reasons')),
  });
}
