import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

import type { KeyValueStorage } from '../device/types';
import { queryClient } from './query-client';

/** Increase it when a cached reply changes shape. An older cache is then dropped and refetched. */
const CACHE_FORMAT_VERSION = '1';
const MAX_UNUSED_AGE_MS = 60 * millisecondsInDay;

function isPublicQuery(query: Query): boolean {
  return query.meta?.isPublic === true;
}

// The default filter would drop a query's data as soon as one refetch of it fails.
function isPersistable({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_UNUSED_AGE_MS;
  return state.data !== undefined && isRecent && !meta?.isMemoryOnly;
}

// Two keys, so that sign-out deletes the private queries without waiting for a throttled write.
const PRIVATE_CACHE_KEY = 'cache.private';
const PARTITIONS = [
  { key: PRIVATE_CACHE_KEY, isPublic: false },
  { key: 'cache.public', isPublic: true },
];

/** Loads the stored queries, then saves each change until the returned function is called. */
export async function startCachePersistence(storage: KeyValueStorage): Promise<() => void> {
  const partitionOptions = PARTITIONS.map(({ key, isPublic }) => ({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query: Query) =>
        isPublicQuery(query) === isPublic && isPersistable(query),
    },
  }));
  // The library deletes an unreadable cache before it rejects, and the app starts without it.
  await Promise.allSettled(partitionOptions.map(persistQueryClientRestore));
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const unsubscribers = partitionOptions.map(persistQueryClientSubscribe);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function clearPrivateCache(storage: KeyValueStorage): void {
  queryClient.removeQueries({ predicate: (query) => !isPublicQuery(query) });
  queryClient.getMutationCache().clear();
  storage.removeItem(PRIVATE_CACHE_KEY);
}
