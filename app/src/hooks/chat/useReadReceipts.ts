import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { ChatThread } from '@/services/queries/chat-threads';
import { emitSignal } from '@/services/socket/client';
import type { Message } from '@/utils/chat-messages';

/**
 * Marks the thread as read while it is on screen. A new `fetchedAt` sends a lost receipt again,
 * since a reconnect refetches the messages.
 */
export function useReadReceipts(thread: ChatThread, messages: Message[], fetchedAt: number): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const sequence = messages.at(-1)?.sequence;
  const hasUnread =
    thread.unreadCount > 0 ||
    messages.some(({ side, readAt }) => side !== thread.ownSide && readAt === null);
  const isReceiptDue = hasUnread && isScreenFocused && isAppActive;

  useEffect(() => {
    if (isReceiptDue && sequence) emitSignal('message:read', { threadId: thread.id, sequence });
  }, [isReceiptDue, sequence, thread.id, fetchedAt]);
}
