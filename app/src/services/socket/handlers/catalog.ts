import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { CATALOG_KEY } from '@/services/queries/catalog';

import type { SocketHandlers } from '../events';

declare module '../events' {
  interface ServerEvents {
    'catalog:updated': Schema<'CatalogChangedEvent'>;
  }
}

export const catalogHandlers: SocketHandlers = {
  'catalog:updated': ({ propertyId }) =>
    void queryClient.invalidateQueries({ queryKey: [...CATALOG_KEY, propertyId] }),
};
