import { hasErrorCode } from '@/services/api/errors';
import { queryClient } from '@/services/cache/query-client';
import {
  getStayRequestsQuery,
  transitionRequest,
  type ServiceRequest,
} from '@/services/queries/service-requests';

import type { OutboxCommand } from '../types';

interface Withdrawal {
  stayId: string;
  requestClientId: string;
}

/** Returns no requests for a stay that the guest was removed from. */
async function fetchStayRequests(stayId: string): Promise<ServiceRequest[]> {
  try {
    return await queryClient.fetchQuery({ ...getStayRequestsQuery(stayId), staleTime: 0 });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return [];
    throw error;
  }
}

/** Cancels a removed order that may have reached the server although its reply was lost. */
export const withdrawRequestCommand: OutboxCommand<Withdrawal> = {
  kind: 'withdrawRequest',
  async send({ payload: { stayId, requestClientId } }) {
    const requests = await fetchStayRequests(stayId);
    const request = requests.find(({ clientId }) => clientId === requestClientId);
    if (request?.status !== 'new') return requestClientId;

    await transitionRequest(request.id, { status: 'cancelled' }).catch((error: unknown) => {
      // Staff accepted it first. The guest's list shows it as accepted.
      if (!hasErrorCode(error, 'status_conflict')) throw error;
    });
    return request.id;
  },
};
