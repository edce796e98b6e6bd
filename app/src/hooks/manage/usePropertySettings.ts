import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { refreshProfile } from '@/services/account';
import { api, getData } from '@/services/api/client';
import { resolvePhotoId } from '@/services/api/media';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';

export type PropertySettings = Schema<'PropertySettingsReply'>;

/** `photo` is the value of a `PhotoField`. */
type SettingsChanges = Omit<Schema<'PropertySettingsInput'>, 'photoId'> & { photo: string | null };

function getSettingsQuery(propertyId: string) {
  return queryOptions({
    queryKey: ['propertySettings', propertyId],
    queryFn: () =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/settings', { params: { path: { propertyId } } }),
      ),
  });
}

export function usePropertySettings(propertyId: string) {
  return useQuery(getSettingsQuery(propertyId));
}

export function useSavePropertySettings(propertyId: string, current: PropertySettings) {
  return useMutation({
    async mutationFn({ photo, ...settings }: SettingsChanges) {
      const photoId = await resolvePhotoId(photo, current.photo);
      return getData(
        api.PUT('/api/v1/properties/{propertyId}/settings', {
          params: { path: { propertyId } },
          body: { ...settings, photoId },
        }),
      );
    },
    async onSuccess(saved) {
      queryClient.setQueryData(getSettingsQuery(propertyId).queryKey, saved);
      if (saved.name !== current.name) await refreshProfile();
    },
  });
}
