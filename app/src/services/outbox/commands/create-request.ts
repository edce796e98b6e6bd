import { millisecondsInMinute } from 'date-fns/constants';

import { api, getData } from '@/services/api/client';
import type { ServiceCategory } from '@/services/queries/catalog';
import { storeRequest, type RequestLine } from '@/services/queries/service-requests';
import { calculateTotal } from '@/utils/service-requests';

import type { OutboxCommand } from '../types';

/** The lines are copies, so that an unsent order shows without the catalogue. */
export interface Order {
  stayId: string;
  category: ServiceCategory;
  items: RequestLine[];
  note: string;
  preferredAt: string | null;
}

export const createRequestCommand: OutboxCommand<Order> = {
  kind: 'createRequest',
  confirmAfterMs: 30 * millisecondsInMinute,
  async send({ clientId, photoId, payload }) {
    const items = payload.items.map(({ itemId, qty }) => ({ itemId, qty }));
    const body = {
      ...payload,
      clientId,
      photoId,
      items,
      expectedTotalIdr: calculateTotal(payload.items),
    };
    const request = await getData(api.POST('/api/v1/service-requests', { body }));
    storeRequest(request);
    return request.id;
  },
};
