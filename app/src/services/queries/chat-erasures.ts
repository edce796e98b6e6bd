import { api, getData } from '../api/client';
import { queryClient } from '../cache/query-client';
import { discardMessages } from './chat-messages';
import { THREADS_KEY } from './chat-threads';
import { NOTIFICATIONS_KEY } from './notifications';

// Kept in the query cache, so that it is stored and dropped together with the messages.
const ERASURE_COUNT_KEY = ['chatErasureCount'];

/**
 * An account deletion changes old messages, which a fetch after the last sequence number never
 * sees. So the cached ones are discarded whenever the server's count of erasures changes.
 */
export async function syncChatErasures(): Promise<void> {
  const { erasureCount } = await getData(api.GET('/api/v1/me/chat-erasures'));
  const knownCount = queryClient.getQueryData<number>(ERASURE_COUNT_KEY) ?? 0;
  queryClient.setQueryData(ERASURE_COUNT_KEY, erasureCount);
  if (erasureCount === knownCount) return;

  discardMessages();
  // Both of these quote messages.
  for (const queryKey of [THREADS_KEY, NOTIFICATIONS_KEY]) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    void queryClient.invalidateQueries({ queryKey });
  }
}
