import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  dropOlderMessages,
  fetchOlderMessages,
  getMessagesQuery,
} from '@/services/queries/chat-messages';

export function useMessages(threadId: string) {
  useEffect(() => () => dropOlderMessages(threadId), [threadId]);
  return useQuery(getMessagesQuery(threadId));
}

export function useFetchOlderMessages(threadId: string) {
  return useMutation({ mutationFn: () => fetchOlderMessages(threadId) });
}
