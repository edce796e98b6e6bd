import {
  command,
  createError,
  getSentPayloads,
  send,
  startApp,
  startOfflineApp,
} from '@dev/testing/fake-outbox-command';
import { advanceTime, createDeferred } from '@dev/testing/timers';

import { getOwnEntries } from '@/stores/outbox.store';

import { enqueueCommand, removeEntry, retryEntry } from '../outbox';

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

it('holds an entry that waited over 30 minutes until it is confirmed', async () => {
  const { server } = await startOfflineApp('Dinner');
  await advanceTime(31 * 60_000);

  await server.setNetwork('online');
  expect(getOwnEntries()).toMatchObject([{ status: 'needsConfirmation' }]);
  expect(send).not.toHaveBeenCalled();

  retryEntry(getOwnEntries()[0]!.clientId);
  expect(getSentPayloads()).toEqual(['Dinner']);
});

it('keeps an entry pending behind a Wi-Fi login page', async () => {
  const { server } = await startApp();
  await server.setNetwork('loginPage');

  enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });
  await advanceTime(60_000);

  expect(getOwnEntries()).toMatchObject([{ status: 'pending' }]);
});

it("returns the server's id when the removed entry was already in flight", async () => {
  await startApp();
  const reply = createDeferred<string>();
  send.mockReturnValueOnce(reply.promise);
  const removal = removeEntry(enqueueCommand(command, 'Towels'));

  reply.resolve('request-7');

  expect(await removal).toBe('request-7');
});
