import { queryOptions } from '@tanstack/react-query';

import { api, getData, getItems } from '../api/client';
import type { Schema } from '../api/types';

export type GuestStay = Schema<'GuestStayReply'>;
export type Statement = Schema<'StatementReply'>;

export const STAYS_KEY = ['stays'];

/** Active stays come first, then upcoming ones, then ended ones. */
export const guestStaysQuery = queryOptions({
  queryKey: [...STAYS_KEY, 'own'],
  queryFn: () => getItems(api.GET('/api/v1/me/stays')),
});

export function getStatementQuery(stayId: string) {
  return queryOptions({
    queryKey: [...STAYS_KEY, 'statement', stayId],
    queryFn: () =>
      getData(api.GET('/api/v1/stays/{stayId}/statement', { params: { path: { stayId } } })),
  });
}
