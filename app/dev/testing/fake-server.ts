import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { ClientEvents, ServerEvents } from '@/services/socket/events';
import type { Transport } from '@/services/transport';

import { FakeHttpServer, Refusal } from './fake-http-server';
import { FakeSocket } from './fake-socket';
import * as seeds from './seeds';

/** With `loginPage` the phone reports a connection, and every address answers 200 with HTML. */
export type NetworkState = 'online' | 'offline' | 'loginPage';

type EventHandler<Event extends keyof ClientEvents> = (
  payload: ClientEvents[Event]['payload'],
) => ClientEvents[Event]['reply'] | Promise<ClientEvents[Event]['reply']>;

/** The in-memory API and Socket.IO server, which `<App>` takes as its `transport`. */
export class FakeServer extends FakeHttpServer implements Transport {
  readonly sockets: FakeSocket[] = [];
  networkState: NetworkState = 'online';
  handshakeRefusal: string | null = null;
  private readonly eventHandlers = new Map<string, (payload: never) => unknown>();
  private readonly receivedEvents: { event: string; payload: unknown }[] = [];

  async fetch(request: Request, { signal }: { signal: AbortSignal }): Promise<Response> {
    if (this.networkState === 'offline') throw new TypeError('Network request failed');
    if (this.networkState === 'loginPage') {
      return new Response('<h1>Hotel Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } });
    }
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      this.answerRequest(request).then(resolve, reject);
    });
  }

  createSocket(_url: string, token: string): FakeSocket {
    const socket = new FakeSocket(token, {
      isReachable: () => this.networkState === 'online',
      getHandshakeRefusal: () => this.handshakeRefusal,
      answerEvent: (event, payload) => this.answerEvent(event, payload),
    });
    this.sockets.push(socket);
    return socket;
  }

  async setNetwork(networkState: NetworkState): Promise<void> {
    this.networkState = networkState;
    await act(async () => {
      onlineManager.setOnline(networkState !== 'offline');
      for (const socket of this.sockets) {
        if (networkState === 'online') socket.attemptHandshake();
        else socket.dropConnection();
      }
    });
  }

  /** Sends an event to the connected app. */
  async emit<Event extends keyof ServerEvents>(
    event: Event,
    payload: ServerEvents[Event],
  ): Promise<void> {
    await act(async () => {
      for (const socket of this.sockets) {
        if (socket.connected) socket.emit('serverEvent', event, payload);
      }
    });
  }

  /** Disconnects the app, as the real server does when the user's access changes. */
  async disconnectSockets(): Promise<void> {
    await act(async () => this.sockets.forEach((socket) => socket.disconnect()));
  }

  /** Seeds the ack of an event from the app. `handler` can throw a `Refusal`. */
  acknowledge<Event extends keyof ClientEvents>(event: Event, handler: EventHandler<Event>): void {
    this.eventHandlers.set(event, handler);
  }

  getEvents<Event extends keyof ClientEvents>(event: Event): ClientEvents[Event]['payload'][] {
    return this.receivedEvents
      .filter((received) => received.event === event)
      .map(({ payload }) => payload as ClientEvents[Event]['payload']);
  }

  private async answerEvent(event: string, payload: unknown): Promise<unknown> {
    this.receivedEvents.push({ event, payload });
    try {
      return { data: (await this.eventHandlers.get(event)?.(payload as never)) ?? null };
    } catch (error) {
      if (error instanceof Refusal) return { status: error.status, error: error.reply };
      throw error;
    }
  }
}

/** A server with every feature's default replies. */
export function createFakeServer(): FakeServer {
  const server = new FakeServer();
  Object.values(seeds).forEach((seedReplies) => seedReplies(server));
  return server;
}
