import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 15_000;

/** The part of a Socket.IO client that the app uses. */
export interface ClientSocket {
  readonly connected: boolean;
  /** False when Socket.IO will not reconnect by itself. */
  readonly active: boolean;
  connect(): unknown;
  disconnect(): unknown;
  on(event: 'connect' | 'disconnect', listener: () => void): unknown;
  on(event: 'connect_error', listener: (error: Error) => void): unknown;
  onAny(listener: (event: string, payload: unknown) => void): unknown;
  timeout(timeoutMs: number): { emitWithAck(event: string, payload: unknown): Promise<unknown> };
}

export interface Transport {
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  createSocket(url: string, token: string): ClientSocket;
}

export const networkTransport: Transport = {
  fetch: (request, init) => fetch(request, init),
  createSocket: (url, token) =>
    io(url, {
      auth: { token },
      autoConnect: false,
      forceNew: true,
      // Polling would need sticky sessions on the server.
      transports: ['websocket'],
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    }),
};
