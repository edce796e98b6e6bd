import { buildProfile } from '@dev/testing/fixtures/accounts';
import { startTestServices, type TestOptions } from '@dev/testing/test-runtime';
import { advanceTime, createDeferred } from '@dev/testing/timers';
import fc from 'fast-check';

import { ApiError } from '@/services/api/errors';
import { signOut } from '@/services/session';
import { getOwnEntries } from '@/stores/outbox.store';
import { clearSession } from '@/stores/session.store';

import { enqueueCommand, removeEntry, retryEntry } from '../outbox';
import { startOutbox } from '../sender';
import type { OutboxCommand, OutboxEntry } from '../types';

const send = jest.fn<Promise<string>, [OutboxEntry<string>]>();
const command: OutboxCommand<string> = { kind: 'note', confirmAfterMs: 30 * 60_000, send };

function createError(status: number) {
  return new ApiError(status, {
    code: 'sold_out',
    message: 'Sold out.',
    fields: [],
    current: null,
  });
}

function getSentPayloads() {
  return send.mock.calls.map(([entry]) => entry.payload);
}

async function startApp(options?: TestOptions) {
  const runtime = await startTestServices(options);
  await advanceTime();
  startOutbox([command]);
  await advanceTime();
  return runtime;
}

async function startOfflineApp(...payloads: string[]) {
  const runtime = await startApp();
  await runtime.server.setNetwork('offline');
  for (const payload of payloads) enqueueCommand(command, payload);
  return runtime;
}

beforeEach(() => {
  send.mockReset().mockResolvedValue('entity-1');
});

it('sends five queued entries in order after a restart', async () => {
  const { device } = await startOfflineApp('1', '2', '3', '4', '5');

  await startApp({ device, role: null });

  expect(getSentPayloads()).toEqual(['1', '2', '3', '4', '5']);
  expect(getOwnEntries()).toEqual([]);
});

it('opens entries stored in format version 1', async () => {
  const { device } = await startApp();
  device.keyValueStorage.setItem(
    'device.outbox',
    `{"version":1,"state":{"entries":[{"clientId":"client-1","userId":"guest-1","kind":"note",
    "payload":"Towels","createdAt":"2027-01-10T04:00:00.000Z","queuedAtMs":${Date.now()},
    "isUrgent":false,"photoFileName":null,"photoId":null,"status":"pending","failureCount":0,
    "refusal":null}]}}`,
  );

  await startApp({ device, role: null });

  expect(getSentPayloads()).toEqual(['Towels']);
});

it.each([0, 429, 500, 503])('retries with the same client id after status %d', async (status) => {
  await startApp();
  send.mockRejectedValueOnce(createError(status));

  const clientId = enqueueCommand(command, 'Towels');
  await advanceTime(1000);

  expect(send.mock.calls.map(([entry]) => entry.clientId)).toEqual([clientId, clientId]);
});

it('doubles the delay between retries', async () => {
  await startApp();
  send.mockRejectedValue(createError(503));

  enqueueCommand(command, 'Towels');
  await advanceTime(1000 + 2000 + 4000);

  expect(send).toHaveBeenCalledTimes(4);
});

it('keeps a refused entry with its reason, and sends the next', async () => {
  const { server } = await startOfflineApp('refused', 'next');
  send.mockRejectedValueOnce(createError(409));

  await server.setNetwork('online');
  await advanceTime(60_000);

  expect(getSentPayloads()).toEqual(['refused', 'next']);
  expect(getOwnEntries()).toMatchObject([
    { status: 'refused', refusal: { code: 'sold_out', message: 'Sold out.' } },
  ]);
});

it('sends a refused entry again with a new payload', async () => {
  await startApp();
  send.mockRejectedValueOnce(createError(409));
  const clientId = enqueueCommand(command, 'old total');
  await advanceTime();

  retryEntry(clientId, 'new total');

  expect(getSentPayloads()).toEqual(['old total', 'new total']);
});

it('sends an urgent entry first', async () => {
  const { server } = await startOfflineApp('ordinary');
  enqueueCommand(command, 'urgent', { isUrgent: true });

  await server.setNetwork('online');
  await advanceTime();

  expect(getSentPayloads()).toEqual(['urgent', 'ordinary']);
});

it('sends an urgent entry while an ordinary one is stalled', async () => {
  await startApp();
  send.mockReturnValueOnce(createDeferred<string>().promise);
  enqueueCommand(command, 'stalled');

  enqueueCommand(command, 'urgent', { isUrgent: true });

  expect(getSentPayloads()).toEqual(['stalled', 'urgent']);
});

it('holds an entry that waited over 30 minutes until it is confirmed', async () => {
  const { server } = await startOfflineApp('Dinner');
  await advanceTime(31 * 60_000);

  await server.setNetwork('online');
  expect(getOwnEntries()).toMatchObject([{ status: 'needsConfirmation' }]);
  expect(send).not.toHaveBeenCalled();

  retryEntry(getOwnEntries()[0]!.clientId);
  expect(getSentPayloads()).toEqual(['Dinner']);
});

it('uploads a photo once, however often its entry is retried', async () => {
  const { server } = await startApp();
  send.mockRejectedValueOnce(createError(503));

  enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });
  await advanceTime(1000);

  expect(send.mock.calls.map(([entry]) => entry.photoId)).toEqual(['photo-1', 'photo-1']);
  expect(server.getRequests('post', '/api/v1/photos')).toHaveLength(1);
});

it('uploads a photo again when the server no longer has it', async () => {
  const { server } = await startApp();
  const fields = [{ field: 'photoId', message: 'Gone.' }];
  send.mockRejectedValueOnce(
    new ApiError(422, { code: 'invalid_fields', message: 'Gone.', fields, current: null }),
  );
  const clientId = enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });
  await advanceTime();

  retryEntry(clientId);
  await advanceTime();

  expect(server.getRequests('post', '/api/v1/photos')).toHaveLength(2);
});

it('keeps an entry pending behind a Wi-Fi login page', async () => {
  const { server } = await startApp();
  await server.setNetwork('loginPage');

  enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });
  await advanceTime(60_000);

  expect(getOwnEntries()).toMatchObject([{ status: 'pending' }]);
});

it('deletes the photo file of a removed entry', async () => {
  const { device } = await startOfflineApp();
  const clientId = enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });

  await removeEntry(clientId);

  expect(getOwnEntries()).toEqual([]);
  expect(device.photos.deletePersistedPhoto).toHaveBeenCalledWith('leak.jpg');
});

it("returns the server's id when the removed entry was already in flight", async () => {
  await startApp();
  const reply = createDeferred<string>();
  send.mockReturnValueOnce(reply.promise);
  const removal = removeEntry(enqueueCommand(command, 'Towels'));

  reply.resolve('request-7');

  expect(await removal).toBe('request-7');
});

it('sends the entries of an expired session when its user signs in again', async () => {
  const { device } = await startOfflineApp('Towels');
  clearSession('expired');

  await startApp({ device, role: 'guest' });

  expect(getSentPayloads()).toEqual(['Towels']);
});

it("never sends one user's entries with another's session", async () => {
  const { device } = await startOfflineApp('Towels');
  clearSession('expired');

  await startApp({ device, profile: buildProfile('guest', { id: 'guest-2' }) });

  expect(send).not.toHaveBeenCalled();
});

it('erases the entries at sign-out', async () => {
  const { device } = await startOfflineApp('Towels');

  signOut();

  expect(device.keyValueStorage.getItem('device.outbox')).not.toContain('Towels');
});

it('delivers every entry exactly once and in order, through faults and restarts', async () => {
  const actions = fc.array(fc.constantFrom('enqueue', 'offline', 'online', 'restart', 'wait'), {
    maxLength: 15,
  });
  const faults = fc.array(fc.constantFrom('none', 'requestLost', 'replyLost'), { maxLength: 8 });

  const property = fc.asyncProperty(actions, faults, async (actionList, faultList) => {
    const { server, device } = await startApp();
    const enqueuedIds: string[] = [];
    const storedIds = new Set<string>();
    const remainingFaults = [...faultList];
    send.mockImplementation(async ({ clientId }) => {
      const fault = remainingFaults.shift() ?? 'none';
      if (fault !== 'requestLost') storedIds.add(clientId);
      if (fault !== 'none') throw createError(0);
      return clientId;
    });

    for (const action of actionList) {
      if (action === 'enqueue') enqueuedIds.push(enqueueCommand(command, 'Towels'));
      else if (action === 'restart') await startApp({ server, device, role: null });
      else if (action === 'wait') await advanceTime(1500);
      else await server.setNetwork(action);
    }
    await server.setNetwork('online');
    await advanceTime(5 * 60_000);

    expect([...storedIds]).toEqual(enqueuedIds);
    expect(getOwnEntries()).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});
