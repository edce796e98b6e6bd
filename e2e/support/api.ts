import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../app/src/services/api/schema.generated';
import { getApiUrl } from './environment';

export type Api = Client<paths>;
export type Schemas = components['schemas'];

export function createApi(token?: string): Api {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: getApiUrl(), headers });
}

/** Returns the reply's body, or throws with the server's error. */
export async function unwrapData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** Returns what the dev server's SMS stand-in or SMTP catcher has received, oldest first. */
export async function listSentMessages(kind: 'sms' | 'emails'): Promise<Record<string, string>[]> {
  return (await fetch(`${getApiUrl()}/dev/${kind}`)).json();
}
