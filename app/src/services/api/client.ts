import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema.generated';
import { sendRequest } from './send-request';

/** A call throws `ApiError` unless the API answers 2xx. `startServices` creates the client. */
export let api: Client<paths>;

export function configureApi(apiUrl: string): void {
  api = createClient<paths>({ baseUrl: apiUrl, fetch: (request) => sendRequest(request) });
}

/** Returns the reply's body: `getData(api.GET('/api/v1/me'))`. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  // `sendRequest` has thrown for every reply that has no data.
  return data as Data;
}

/** Returns the `items` of a list that has only one page. */
export async function getItems<Item>(call: Promise<{ data?: { items: Item[] } }>): Promise<Item[]> {
  return (await getData(call)).items;
}
