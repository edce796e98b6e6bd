import { i18n } from '@/i18n';

import type { Schema } from './types';

const NO_REPLY_STATUS = 0;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or 0 when the API did not answer. */
  readonly status: number;
  readonly code: string;
  /** Messages by field path, such as `items.0.qty`. */
  readonly fieldErrors: Record<string, string>;
  /** The entity's present state, on a 409 for a lost race. */
  readonly current: unknown;

  constructor(status: number, reply: Schema<'ErrorReply'>) {
    super(reply.message);
    this.status = status;
    this.code = reply.code;
    this.fieldErrors = Object.fromEntries(reply.fields.map((item) => [item.field, item.message]));
    this.current = reply.current;
  }
}

export function createConnectionError(code: 'offline' | 'timeout'): ApiError {
  const message = i18n.t(code === 'timeout' ? 'errors.timeout' : 'errors.connectionRequired');
  return new ApiError(NO_REPLY_STATUS, { code, message, fields: [], current: null });
}

function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === NO_REPLY_STATUS;
}

/** True when the same call can succeed later: no reply, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return isConnectionError(error) || error.status === 429 || error.status >= 500;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** The text to show for a failed call. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}
