import { useMutation } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import { resolvePhotoId } from '@/services/api/media';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { CATALOG_KEY, type CatalogItem, type ServiceCategory } from '@/services/queries/catalog';

interface ItemDraft extends Omit<Schema<'CatalogItemInput'>, 'photoId'> {
  /** The value of a `PhotoField`. */
  photoUrl: string | null;
}

function refetchCatalog(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CATALOG_KEY });
}

/** Updates `item`, or creates one when it is absent. */
export function useSaveCatalogItem(propertyId: string, item: CatalogItem | undefined) {
  return useMutation({
    async mutationFn({ photoUrl, ...fields }: ItemDraft) {
      const body = { ...fields, photoId: await resolvePhotoId(photoUrl, item?.photo) };
      return getData(
        item
          ? api.PUT('/api/v1/catalog-items/{itemId}', {
              params: { path: { itemId: item.id } },
              body,
            })
          : api.POST('/api/v1/properties/{propertyId}/catalog-items', {
              params: { path: { propertyId } },
              body,
            }),
      );
    },
    onSuccess: refetchCatalog,
  });
}

export function useDeleteCatalogItem(itemId: string) {
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/catalog-items/{itemId}', { params: { path: { itemId } } }),
    onSuccess: refetchCatalog,
  });
}

export function useAddStarterCatalog(propertyId: string) {
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/properties/{propertyId}/catalog/starter', {
        params: { path: { propertyId } },
      }),
    onSuccess: refetchCatalog,
  });
}

export function useReorderCatalog(propertyId: string) {
  return useMutation({
    mutationFn: (itemIds: string[]) =>
      api.PUT('/api/v1/properties/{propertyId}/catalog/order', {
        params: { path: { propertyId } },
        body: { itemIds },
      }),
    onSuccess: refetchCatalog,
  });
}

/** Null hours make the category available at any hour. */
export function useSaveServiceHours(propertyId: string, category: ServiceCategory) {
  const path = '/api/v1/properties/{propertyId}/service-hours/{category}';
  const params = { path: { propertyId, category } };
  return useMutation({
    mutationFn: (body: Schema<'ServiceHoursInput'> | null) =>
      body ? api.PUT(path, { params, body }) : api.DELETE(path, { params }),
    onSuccess: refetchCatalog,
  });
}
