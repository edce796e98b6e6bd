import { millisecondsInMinute } from 'date-fns/constants';

import { api, getData } from '@/services/api/client';
import type { RequestChannel } from '@/services/queries/queue';
import { storeRequest } from '@/services/queries/service-requests';
import { calculateTotal } from '@/utils/service-requests';

import type { OutboxCommand } from '../types';
import type { Order } from './create-request';

/** An active stay, or an empty room with a null `stayId`. */
export interface Recipient {
  stayId: string | null;
  room: string;
  guestName: string;
}

export interface ManualOrder extends Omit<Order, 'stayId'> {
  propertyId: string;
  channel: Exclude<RequestChannel, 'app'>;
  recipient: Recipient;
}

export const createManualRequestCommand: OutboxCommand<ManualOrder> = {
  kind: 'createManualRequest',
  confirmAfterMs: 30 * millisecondsInMinute,
  async send({ clientId, payload: { propertyId, recipient, items, ...fields } }) {
    const request = await getData(
      api.POST('/api/v1/properties/{propertyId}/service-requests', {
        params: { path: { propertyId } },
        body: {
          ...fields,
          clientId,
          stayId: recipient.stayId,
          room: recipient.room,
          items: items.map(({ itemId, qty }) => ({ itemId, qty })),
          expectedTotalIdr: calculateTotal(items),
        },
      }),
    );
    storeRequest(request);
    return request.id;
  },
};
