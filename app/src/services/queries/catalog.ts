import { queryOptions } from '@tanstack/react-query';

import { api, getData } from '../api/client';
import type { Schema } from '../api/types';

export type Catalog = Schema<'CatalogReply'>;
export type CatalogItem = Schema<'CatalogItemReply'>;
export type ServiceCategory = Schema<'ServiceCategory'>;
export type ServiceHours = Schema<'ServiceHoursReply'>;

export const CATALOG_KEY = ['catalog'];

export function getCatalogQuery(propertyId: string, includeHidden = false) {
  return queryOptions({
    queryKey: [...CATALOG_KEY, propertyId, { includeHidden }],
    queryFn: () =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/catalog', {
          params: { path: { propertyId }, query: { includeHidden } },
        }),
      ),
  });
}
