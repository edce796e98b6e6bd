import { buildProfile, SESSION_TOKEN } from '@dev/testing/fixtures/accounts';
import { buildPage } from '@dev/testing/fixtures/pages';
import { API_URL, startTestServices } from '@dev/testing/test-runtime';
import { advanceTime, createDeferred } from '@dev/testing/timers';

import { getServerTime, syncClock } from '@/services/clock';
import { signOut } from '@/services/session';
import { getToken, type Profile } from '@/stores/session.store';

import { api, getData } from '../client';
import { getErrorMessage } from '../errors';
import { getImageSource, uploadPhoto } from '../media';
import { fetchAllPages } from '../pagination';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

function fetchProfile() {
  return getData(api.GET('/api/v1/me'));
}

async function startServer(options?: Parameters<typeof startTestServices>[0]) {
  const { server } = await startTestServices(options);
  await advanceTime();
  return server;
}

it('sends the bearer token and the language', async () => {
  const server = await startServer({ language: 'id' });

  await fetchProfile();

  expect(Object.fromEntries(server.getRequests('get', '/api/v1/me').at(-1)!.headers)).toEqual({
    authorization: `Bearer ${SESSION_TOKEN}`,
    'accept-language': 'id',
  });
});

it("throws a refusal with the server's code, message and field errors", async () => {
  const server = await startServer();
  const fields = [{ field: 'name', message: 'Too long.' }];
  server.refuse('get', '/api/v1/me', { status: 422, code: 'invalid', message: 'No.', fields });

  await expect(fetchProfile()).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    message: 'No.',
    fieldErrors: { name: 'Too long.' },
  });
});

it.each(['offline', 'loginPage'] as const)(
  'reports the network state %s as offline',
  async (state) => {
    const server = await startServer();
    await server.setNetwork(state);

    await expect(fetchProfile()).rejects.toMatchObject({ code: 'offline' });
  },
);

it("keeps the session when a 401 is not the API's", async () => {
  const server = await startServer();
  jest
    .spyOn(server, 'fetch')
    .mockResolvedValue(new Response('{"portal":true}', { status: 401, headers: JSON_HEADERS }));

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'offline' });
  expect(getToken()).toBe(SESSION_TOKEN);
});

it('times out after 15 seconds', async () => {
  const server = await startServer();
  server.reply('get', '/api/v1/me', () => createDeferred<Profile>().promise);
  const onError = jest.fn();
  fetchProfile().catch(onError);

  await advanceTime(14_999);
  expect(onError).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('discards a reply that arrives after sign-out', async () => {
  const server = await startServer();
  const reply = createDeferred<Profile>();
  server.reply('get', '/api/v1/me', () => reply.promise);
  const call = fetchProfile();

  signOut();
  reply.resolve(buildProfile());

  await expect(call).rejects.toMatchObject({ code: 'offline' });
});

it('corrects the clock from the Date header', async () => {
  const server = await startServer();
  const date = 'Wed, 01 Jan 2031 00:00:00 GMT';
  jest
    .spyOn(server, 'fetch')
    .mockResolvedValue(new Response('{}', { headers: { ...JSON_HEADERS, Date: date } }));

  await fetchProfile();

  expect(getServerTime()).toBe(Date.parse(date));
  syncClock(Date.now());
});

it("does not show a programming error's text to the user", () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});

it('uploads a photo as multipart form data', async () => {
  const server = await startServer();

  const photo = await uploadPhoto('file:///cache/photo.jpg');

  expect(photo.id).toBe('photo-1');
  expect(server.getRequests('post', '/api/v1/photos')[0]?.headers.get('Content-Type')).toMatch(
    /^multipart\/form-data/,
  );
});

it('adds the token to an image of the API', async () => {
  await startServer();

  expect(getImageSource('/api/v1/photos/1')).toEqual({
    uri: `${API_URL}/api/v1/photos/1`,
    headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
  });
});

it('adds no token to an image from elsewhere', () => {
  expect(getImageSource('https://example.com/a.jpg')).toEqual({ uri: 'https://example.com/a.jpg' });
});

it('follows cursors to the last page', async () => {
  const items = await fetchAllPages(async (cursor) =>
    cursor === 'next' ? buildPage([3]) : buildPage([1, 2], 'next'),
  );

  expect(items).toEqual([1, 2, 3]);
});
