export interface OutboxEntry<Payload = unknown> {
  /** The idempotency key: the server answers a replay with the original. */
  clientId: string;
  userId: string;
  kind: string;
  payload: Payload;
  /** For display: an ISO 8601 timestamp by the server's clock. */
  createdAt: string;
  /** When the user last asked to send the entry, by the phone's clock. */
  queuedAtMs: number;
  isUrgent: boolean;
  photoFileName: string | null;
  /** Set once the photo is uploaded, so that every replay has the same body. */
  photoId: string | null;
  /** `refused` and `needsConfirmation` wait for the user to retry or remove the entry. */
  status: 'pending' | 'refused' | 'needsConfirmation';
  /** The attempts that have failed for a transient reason. */
  failureCount: number;
  refusal: { code: string; message: string } | null;
}

/** One kind of write that can wait for a connection. Entries of a kind are sent in order. */
export interface OutboxCommand<Payload = unknown> {
  /** It is stored with each entry, so it never changes. */
  kind: string;
  /** An entry that has waited longer is not sent until the user confirms it. */
  confirmAfterMs?: number;
  /** Sends the entry, writes the reply to the cache and returns the created entity's id. */
  send(entry: OutboxEntry<Payload>): Promise<string>;
}
