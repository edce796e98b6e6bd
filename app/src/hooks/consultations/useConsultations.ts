import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import { getPagedQueryOptions } from '@/services/api/pagination';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { CONSULTATIONS_KEY } from '@/services/queries/compliance';

export type Consultation = Schema<'ConsultationReply'>;
export type ConsultationStatus = Schema<'ConsultationStatus'>;

function refetchConsultations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CONSULTATIONS_KEY });
}

/** Without `propertyId`, lists those of every partner, which only agents may do. */
export function useConsultations(propertyId: string | undefined, status?: ConsultationStatus) {
  return useInfiniteQuery(
    getPagedQueryOptions([...CONSULTATIONS_KEY, { propertyId, status }], (cursor) => {
      const query = { cursor, status };
      return getData(
        propertyId
          ? api.GET('/api/v1/properties/{propertyId}/consultations', {
              params: { path: { propertyId }, query },
            })
          : api.GET('/api/v1/consultations', { params: { query } }),
      );
    }),
  );
}

export function useRequestConsultation(propertyId: string) {
  const params = { path: { propertyId } };
  return useMutation({
    mutationFn: (body: Schema<'ConsultationInput'>) =>
      api.POST('/api/v1/properties/{propertyId}/consultations', { params, body }),
    onSuccess: refetchConsultations,
  });
}

export function useTransitionConsultation(consultationId: string) {
  const params = { path: { consultationId } };
  return useMutation({
    mutationFn: (body: Schema<'ConsultationTransitionInput'>) =>
      api.POST('/api/v1/consultations/{consultationId}/transitions', { params, body }),
    // After a lost race too, so that the list shows what happened.
    onSettled: refetchConsultations,
  });
}
