import { createFakeDevice } from '@dev/testing/fake-device';
import { buildProfile, seedProfile, SESSION_TOKEN } from '@dev/testing/fixtures/accounts';
import { startTestServices } from '@dev/testing/test-runtime';
import { advanceTime } from '@dev/testing/timers';

import { clearSession, getToken } from '@/stores/session.store';
import { selectWorkspace, useWorkspaceStore } from '@/stores/workspace.store';

import { signOut, startSession } from '../session';

it('keeps the token out of key-value storage', async () => {
  const { device } = await startTestServices({ role: null });

  await startSession({ token: SESSION_TOKEN });
  await advanceTime(1000);

  const { getAllKeys, getItem } = device.keyValueStorage;
  expect(getAllKeys().map(getItem).join()).not.toContain(SESSION_TOKEN);
});

it('ignores a keychain token that an earlier install left behind', async () => {
  const { secureStorage } = (await startTestServices()).device;

  await startTestServices({ role: null, device: createFakeDevice({ secureStorage }) });

  expect(getToken()).toBeNull();
});

it('revokes the session on the server at sign-out', async () => {
  const { server } = await startTestServices();

  signOut();
  await advanceTime();

  const [request] = server.getRequests('post', '/api/v1/auth/sign-out');
  expect(request?.headers.get('Authorization')).toBe(`Bearer ${SESSION_TOKEN}`);
});

it('forgets the token when signing out offline', async () => {
  const { server, device } = await startTestServices();
  await server.setNetwork('offline');

  signOut();

  expect(await device.secureStorage.getItem('session.token')).toBeNull();
});

it.each([
  ['guest-1', 'stay-1'],
  ['guest-2', null],
])("after guest-1's session expires, %s finds the selected stay %s", async (id, expected) => {
  const { server } = await startTestServices();
  selectWorkspace({ type: 'guest', stayId: 'stay-1' });
  clearSession('expired');
  seedProfile(server, buildProfile('guest', { id }));

  await startSession({ token: 'new-token' });

  expect(useWorkspaceStore.getState().selectedStayId).toBe(expected);
});

it("gives the server the phone's language", async () => {
  const { server } = await startTestServices({ language: 'id' });

  await advanceTime();

  expect(server.getRequests('patch', '/api/v1/me')).toMatchObject([{ body: { locale: 'id' } }]);
});
