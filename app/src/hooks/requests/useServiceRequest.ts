import { useMutation, useQuery } from '@tanstack/react-query';

import type { Schema } from '@/services/api/types';
import {
  getRequestQuery,
  getStayRequestsQuery,
  transitionRequest,
} from '@/services/queries/service-requests';

export function useServiceRequest(requestId: string) {
  return useQuery(getRequestQuery(requestId));
}

export function useStayRequests(stayId: string) {
  return useQuery(getStayRequestsQuery(stayId));
}

export function useTransitionRequest(requestId: string) {
  return useMutation({
    mutationFn: (transition: Schema<'TransitionInput'>) => transitionRequest(requestId, transition),
  });
}
