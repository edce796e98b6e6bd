import { useQuery } from '@tanstack/react-query';

import { getCatalogQuery } from '@/services/queries/catalog';

export function useCatalog(propertyId: string, includeHidden = false) {
  return useQuery(getCatalogQuery(propertyId, includeHidden));
}
