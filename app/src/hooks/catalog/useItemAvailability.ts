import { useMutation } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import { updateQueries } from '@/services/cache/entities';
import { CATALOG_KEY, type Catalog, type CatalogItem } from '@/services/queries/catalog';

function storeItem(item: CatalogItem): void {
  updateQueries<Catalog>([...CATALOG_KEY, item.propertyId], (catalog) => ({
    ...catalog,
    items: catalog.items.map((listedItem) => (listedItem.id === item.id ? item : listedItem)),
  }));
}

export function useSetItemAvailability(itemId: string) {
  return useMutation({
    mutationFn: (available: boolean) =>
      getData(
        api.PUT('/api/v1/catalog-items/{itemId}/availability', {
          params: { path: { itemId } },
          body: { available },
        }),
      ),
    onSuccess: storeItem,
  });
}
