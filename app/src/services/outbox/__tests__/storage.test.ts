import { getSentPayloads, send, startApp, startOfflineApp } from '@dev/testing/fake-outbox-command';
import { buildProfile } from '@dev/testing/fixtures/accounts';

import { signOut } from '@/services/session';
import { clearSession } from '@/stores/session.store';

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
