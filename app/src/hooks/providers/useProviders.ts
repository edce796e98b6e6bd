import { useMutation, useQuery } from '@tanstack/react-query';

import { api, getData, getItems } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';

export type Provider = Schema<'ProviderReply'>;

const PROVIDERS_KEY = ['providers'];

function refetchProviders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PROVIDERS_KEY });
}

/** Public, so that the list is still there after sign-out. */
export function useMedicalProviders() {
  return useQuery({
    queryKey: [...PROVIDERS_KEY, 'medical'],
    queryFn: () => getItems(api.GET('/api/v1/medical-providers')),
    meta: { isPublic: true },
  });
}

export function useProviders() {
  return useQuery({
    queryKey: [...PROVIDERS_KEY, 'all'],
    queryFn: () => getItems(api.GET('/api/v1/providers')),
  });
}

/** Without `providerId`, it creates a provider. */
export function useSaveProvider(providerId: string | undefined) {
  return useMutation({
    mutationFn: (body: Schema<'ProviderInput'>) =>
      getData(
        providerId
          ? api.PUT('/api/v1/providers/{providerId}', { params: { path: { providerId } }, body })
          : api.POST('/api/v1/providers', { body }),
      ),
    onSuccess: refetchProviders,
  });
}

export function useSetProviderVerification(providerId: string) {
  const options = { params: { path: { providerId } } };
  return useMutation({
    mutationFn: (isVerified: boolean) =>
      isVerified
        ? api.PUT('/api/v1/providers/{providerId}/verification', options)
        : api.DELETE('/api/v1/providers/{providerId}/verification', options),
    onSuccess: refetchProviders,
  });
}

export function useRemoveProvider(providerId: string) {
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/providers/{providerId}', { params: { path: { providerId } } }),
    onSuccess: () => void refetchProviders(),
  });
}
