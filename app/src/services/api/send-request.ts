import { getLanguage } from '@/i18n';
import { clearSession, getToken } from '@/stores/session.store';

import { syncClock } from '../clock';
import { isJsonResponse, recheckNetwork } from '../network';
import { getRuntime } from '../runtime';
import { ApiError, createConnectionError } from './errors';
import type { Schema } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
const BODYLESS_STATUSES = [204, 304];

interface Reply {
  response: Response;
  text: string | null;
  refusal: Schema<'ErrorReply'> | null;
}

function parseRefusal(text: string): Schema<'ErrorReply'> {
  const refusal: Schema<'ErrorReply'> = JSON.parse(text);
  if (!Array.isArray(refusal.fields)) throw new TypeError('The reply is not an ErrorReply.');
  return refusal;
}

/** The timeout also covers the body, which can stall after the headers have arrived. */
async function fetchReply(request: Request, timeoutMs: number): Promise<Reply> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await getRuntime().transport.fetch(request, { signal: controller.signal });
    if (BODYLESS_STATUSES.includes(response.status)) return { response, text: null, refusal: null };
    if (!isJsonResponse(response)) throw new TypeError('The reply is not JSON.');
    const text = await response.text();
    return { response, text, refusal: response.ok ? null : parseRefusal(text) };
  } catch {
    // A Wi-Fi login page or a proxy's error page means the same as no reply.
    recheckNetwork();
    throw createConnectionError(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

/** The client's `fetch`. It resolves only with the API's 2xx or 304, and else throws `ApiError`. */
export async function sendRequest(
  request: Request,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const token = request.headers.has('Authorization') ? null : getToken();
  if (token) request.headers.set('Authorization', `Bearer ${token}`);
  request.headers.set('Accept-Language', getLanguage());

  const { response, text, refusal } = await fetchReply(request, timeoutMs);
  // A reply that arrives after its session has ended must not reach the next user's cache.
  if (token && token !== getToken()) throw createConnectionError('offline');

  const serverDate = response.headers.get('Date');
  if (serverDate) syncClock(Date.parse(serverDate));

  if (refusal) {
    if (token && response.status === 401) clearSession('expired');
    throw new ApiError(response.status, refusal);
  }
  return new Response(text, { status: response.status, headers: response.headers });
}
