import { useMutation, useQuery } from '@tanstack/react-query';

import { api, getItems } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';

export type Tariff = Schema<'TariffReply'>;
export type TransferZone = Schema<'TransferZoneReply'>;

const TARIFFS_KEY = ['tariffs'];
const ZONES_KEY = ['transferZones'];

export function useTariffs() {
  return useQuery({
    queryKey: TARIFFS_KEY,
    queryFn: () => getItems(api.GET('/api/v1/tariffs')),
  });
}

/** Without `tariffId`, saving creates a tariff. */
export function useSaveTariff(tariffId?: string) {
  return useMutation({
    mutationFn: (body: Schema<'TariffInput'>) =>
      tariffId
        ? api.PUT('/api/v1/tariffs/{tariffId}', { params: { path: { tariffId } }, body })
        : api.POST('/api/v1/tariffs', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TARIFFS_KEY }),
  });
}

export function useTransferZones() {
  return useQuery({
    queryKey: ZONES_KEY,
    queryFn: () => getItems(api.GET('/api/v1/transfer-zones')),
  });
}

/** Without `zoneId`, saving creates a zone. */
export function useSaveTransferZone(zoneId?: string) {
  return useMutation({
    mutationFn: (body: Schema<'TransferZoneInput'>) =>
      zoneId
        ? api.PUT('/api/v1/transfer-zones/{zoneId}', { params: { path: { zoneId } }, body })
        : api.POST('/api/v1/transfer-zones', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ZONES_KEY }),
  });
}
