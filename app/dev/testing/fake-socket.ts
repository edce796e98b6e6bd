import { EventEmitter } from 'node:events';

import type { ClientSocket } from '@/services/transport';

export interface SocketBackend {
  isReachable(): boolean;
  /** The message with which the handshake is refused, or null to accept it. */
  getHandshakeRefusal(): string | null;
  answerEvent(event: string, payload: unknown): Promise<unknown>;
}

/** Follows Socket.IO's client: it stays `active` after a network fault, and not after a refusal. */
export class FakeSocket extends EventEmitter implements ClientSocket {
  connected = false;
  active = false;

  constructor(
    readonly token: string,
    private readonly backend: SocketBackend,
  ) {
    super();
  }

  connect(): void {
    this.active = true;
    void Promise.resolve().then(() => this.attemptHandshake());
  }

  disconnect(): void {
    this.active = false;
    this.dropConnection();
  }

  onAny(listener: (event: string, payload: unknown) => void): void {
    this.on('serverEvent', listener);
  }

  timeout(timeoutMs: number): ReturnType<ClientSocket['timeout']> {
    return {
      emitWithAck: (event, payload) =>
        new Promise((resolve, reject) => {
          const timer = setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
          void this.backend
            .answerEvent(event, payload)
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
        }),
    };
  }

  attemptHandshake(): void {
    if (!this.active || this.connected || !this.backend.isReachable()) return;
    const refusal = this.backend.getHandshakeRefusal();
    this.active = this.connected = refusal === null;
    if (refusal === null) this.emit('connect');
    else this.emit('connect_error', new Error(refusal));
  }

  dropConnection(): void {
    if (!this.connected) return;
    this.connected = false;
    this.emit('disconnect');
  }
}
