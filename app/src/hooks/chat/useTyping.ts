import { useEffect, useRef, useState } from 'react';

import { useUserId } from '@/hooks/account/useProfile';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import type { Schema } from '@/services/api/types';
import { emitSignal } from '@/services/socket/client';

const SIGNAL_INTERVAL_MS = 3_000;
const SIGNAL_LIFETIME_MS = 5_000;

/** The name of the other participant who is typing, or null. */
export function useTypistName(threadId: string): string | null {
  const userId = useUserId();
  const [signal, setSignal] = useState<Schema<'TypingEvent'> | null>(null);

  useSocketEvent('typing', (event) => {
    if (event.threadId === threadId && event.userId !== userId) setSignal(event);
  });
  useSocketEvent('message:new', (message) => {
    if (message.threadId === threadId && message.senderId === signal?.userId) setSignal(null);
  });
  useEffect(() => {
    if (signal === null) return undefined;
    const timer = setTimeout(() => setSignal(null), SIGNAL_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [signal]);

  return signal?.name ?? null;
}

/** Returns a function to call on each keystroke. */
export function useTypingSignal(threadId: string): () => void {
  const sentAtRef = useRef(0);
  return () => {
    if (Date.now() - sentAtRef.current < SIGNAL_INTERVAL_MS) return;
    sentAtRef.current = Date.now();
    emitSignal('typing', { threadId });
  };
}
