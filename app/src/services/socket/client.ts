import { clearSession } from '@/stores/session.store';

import { ApiError, createConnectionError } from '../api/errors';
import { REQUEST_TIMEOUT_MS } from '../api/send-request';
import type { Schema } from '../api/types';
import { recheckNetwork } from '../network';
import { getRuntime } from '../runtime';
import type { ClientSocket } from '../transport';
import type { ClientEvents, SocketHandlers } from './events';

const REFUSED_HANDSHAKE_RETRY_MS = 5_000;

type Ack<Reply> = { data: Reply } | { status: number; error: Schema<'ErrorReply'> };

const handlerSets = new Set<SocketHandlers>();
let currentSocket: ClientSocket | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Returns the function that removes `handlers`. They stay registered across reconnects. */
export function addSocketHandlers(handlers: SocketHandlers): () => void {
  handlerSets.add(handlers);
  return () => void handlerSets.delete(handlers);
}

function dispatchEvent(event: string, payload: unknown): void {
  for (const handlers of handlerSets) {
    (handlers as Partial<Record<string, (payload: unknown) => void>>)[event]?.(payload);
  }
}

export function openSocket(token: string, onConnect: () => void): void {
  const { transport, config } = getRuntime();
  const socket = transport.createSocket(config.apiUrl, token);
  currentSocket = socket;

  socket.onAny(dispatchEvent);
  socket.on('connect', onConnect);
  socket.on('disconnect', () => {
    if (socket !== currentSocket) return;
    // The server disconnects a socket whose access has changed, and Socket.IO treats that as final.
    if (socket.active) recheckNetwork();
    else socket.connect();
  });
  socket.on('connect_error', (error) => {
    if (socket !== currentSocket || socket.active) return;
    if (error.message === 'unauthorized') clearSession('expired');
    else retryTimer = setTimeout(() => socket.connect(), REFUSED_HANDSHAKE_RETRY_MS);
  });
  socket.connect();
}

export function closeSocket(): void {
  const socket = currentSocket;
  currentSocket = null;
  clearTimeout(retryTimer);
  socket?.disconnect();
}

/** Skips the rest of the backoff delay, for when the network or the app has just come back. */
export function reconnectSocket(): void {
  const socket = currentSocket;
  if (socket === null || socket.connected) return;
  clearTimeout(retryTimer);
  socket.disconnect();
  socket.connect();
}

/** Resolves with the ack's data, and throws `ApiError` as an HTTP call does. Nothing is buffered. */
export async function emitEvent<Event extends keyof ClientEvents>(
  event: Event,
  payload: ClientEvents[Event]['payload'],
): Promise<ClientEvents[Event]['reply']> {
  if (!currentSocket?.connected) throw createConnectionError('offline');
  const ack = (await currentSocket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => {
      throw createConnectionError('timeout');
    })) as Ack<ClientEvents[Event]['reply']>;

  if ('error' in ack) throw new ApiError(ack.status, ack.error);
  return ack.data;
}

/** Emits an event whose loss is harmless, such as a typing signal. */
export function emitSignal<Event extends keyof ClientEvents>(
  event: Event,
  payload: ClientEvents[Event]['payload'],
): void {
  emitEvent(event, payload).catch(() => undefined);
}
