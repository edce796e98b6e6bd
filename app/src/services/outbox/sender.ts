import { onlineManager } from '@tanstack/react-query';

import { getOwnEntries, updateEntry } from '@/stores/outbox.store';

import { ApiError, getErrorMessage, isTransientError } from '../api/errors';
import { uploadPhoto } from '../api/media';
import { reportError } from '../crash-reports';
import { getEntryPhotoUri, markDelivered } from './entries';
import type { OutboxCommand, OutboxEntry } from './types';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

const attempts = new Map<string, Promise<void>>();
const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
let commands: readonly OutboxCommand[] = [];

async function sendEntry(command: OutboxCommand, entry: OutboxEntry): Promise<string> {
  const photoUri = getEntryPhotoUri(entry);
  if (photoUri === null || entry.photoId !== null) return command.send(entry);

  const { id: photoId } = await uploadPhoto(photoUri);
  updateEntry(entry.clientId, { photoId });
  return command.send({ ...entry, photoId });
}

function scheduleRetry({ clientId, failureCount }: OutboxEntry): void {
  updateEntry(clientId, { failureCount: failureCount + 1 });
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const timer = setTimeout(() => {
    retryTimers.delete(clientId);
    sendPendingEntries();
  }, delayMs);
  retryTimers.set(clientId, timer);
}

function recordFailure(entry: OutboxEntry, error: unknown): void {
  // After a 401 the entry waits for its user to sign in again.
  if (isTransientError(error) || (error instanceof ApiError && error.status === 401)) {
    scheduleRetry(entry);
    return;
  }
  if (!(error instanceof ApiError)) reportError(error);
  const code = error instanceof ApiError ? error.code : 'unexpected';
  updateEntry(entry.clientId, {
    status: 'refused',
    refusal: { code, message: getErrorMessage(error) },
  });
  // The server deletes an upload that stays unused, so a retry must upload the photo again.
  if (error instanceof ApiError && 'photoId' in error.fieldErrors) {
    updateEntry(entry.clientId, { photoId: null });
  }
}

function startAttempt(command: OutboxCommand, entry: OutboxEntry): void {
  const isCurrent = (): boolean => attempts.get(entry.clientId) === attempt;
  const attempt: Promise<void> = sendEntry(command, entry)
    .then(
      (entityId) => isCurrent() && markDelivered(entry.clientId, entityId),
      (error: unknown) => isCurrent() && recordFailure(entry, error),
    )
    .then(() => {
      if (isCurrent()) attempts.delete(entry.clientId);
      sendPendingEntries();
    });
  attempts.set(entry.clientId, attempt);
}

function listPendingEntries(command: OutboxCommand): OutboxEntry[] {
  return getOwnEntries().filter(
    ({ kind, status }) => kind === command.kind && status === 'pending',
  );
}

function holdStaleEntries(command: OutboxCommand): void {
  for (const { clientId, queuedAtMs } of listPendingEntries(command)) {
    const isStale = Date.now() - queuedAtMs > (command.confirmAfterMs ?? Infinity);
    if (isStale && !attempts.has(clientId)) updateEntry(clientId, { status: 'needsConfirmation' });
  }
}

/** Starts the next entry of each kind. An urgent entry does not wait for an ordinary one in flight. */
export function sendPendingEntries(): void {
  if (!onlineManager.isOnline()) return;
  for (const command of commands) {
    holdStaleEntries(command);
    const pendingEntries = listPendingEntries(command);
    const entry = pendingEntries.find(({ isUrgent }) => isUrgent) ?? pendingEntries[0];
    if (entry && !attempts.has(entry.clientId) && !retryTimers.has(entry.clientId)) {
      startAttempt(command, entry);
    }
  }
}

function clearRetryTimers(): void {
  retryTimers.forEach((timer) => clearTimeout(timer));
  retryTimers.clear();
}

/** Sends without waiting for the backoff, for when the connection has come back. */
export function flushOutbox(): void {
  clearRetryTimers();
  sendPendingEntries();
}

export async function waitForAttempt(clientId: string): Promise<void> {
  await attempts.get(clientId);
}

export function startOutbox(registeredCommands: readonly OutboxCommand[]): void {
  commands = registeredCommands;
  flushOutbox();
}

/** Abandons the attempts in flight. Their entries stay pending, and a replay is harmless. */
export function stopOutbox(): void {
  commands = [];
  attempts.clear();
  clearRetryTimers();
}
