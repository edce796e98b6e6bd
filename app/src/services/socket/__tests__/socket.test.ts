import { Refusal } from '@dev/testing/fake-http-server';
import { SESSION_TOKEN } from '@dev/testing/fixtures/accounts';
import { startTestServices } from '@dev/testing/test-runtime';
import { advanceTime, createDeferred } from '@dev/testing/timers';

import { queryClient } from '@/services/cache/query-client';
import { signOut } from '@/services/session';
import { getToken } from '@/stores/session.store';

import { emitEvent } from '../client';

async function startConnectedApp() {
  const runtime = await startTestServices();
  await advanceTime();
  return runtime;
}

function buildPush(notificationId: string) {
  return {
    title: 'Accepted',
    body: 'By 19:00',
    data: { notificationId, kind: 'request_accepted' },
  };
}

describe('connection', () => {
  it("connects with the session's token", async () => {
    const { server } = await startConnectedApp();

    expect(server.sockets).toMatchObject([{ token: SESSION_TOKEN, connected: true }]);
  });

  it('reconnects after the server disconnects it', async () => {
    const { server } = await startConnectedApp();

    await server.disconnectSockets();

    expect(server.sockets[0]?.connected).toBe(true);
  });

  it('marks the cache stale after a reconnect', async () => {
    const { server } = await startConnectedApp();
    queryClient.setQueryData(['queue'], []);

    await server.disconnectSockets();

    expect(queryClient.getQueryState(['queue'])?.isInvalidated).toBe(true);
  });

  it('ends the session when the handshake is unauthorized', async () => {
    const { server } = await startConnectedApp();
    server.handshakeRefusal = 'unauthorized';

    await server.disconnectSockets();

    expect(getToken()).toBeNull();
  });

  it('tries again after a handshake that failed for another reason', async () => {
    const { server } = await startConnectedApp();
    server.handshakeRefusal = 'unavailable';
    await server.disconnectSockets();

    server.handshakeRefusal = null;
    await advanceTime(5000);

    expect(server.sockets[0]?.connected).toBe(true);
  });

  it('registers the same installation id at every connect', async () => {
    const { server } = await startConnectedApp();

    await server.disconnectSockets();
    await advanceTime();

    const tokens = server
      .getRequests('put', '/api/v1/me/device-token')
      .map(({ body }) => body.token);
    expect(tokens).toEqual([expect.any(String), tokens[0]]);
  });
});

describe('emitEvent', () => {
  const emitAck = () => emitEvent('notification:ack', { id: '1' });

  it("throws the ack's refusal", async () => {
    const { server } = await startConnectedApp();
    server.acknowledge('notification:ack', () =>
      Promise.reject(new Refusal({ status: 404, message: 'Not found.' })),
    );

    await expect(emitAck()).rejects.toMatchObject({ status: 404, message: 'Not found.' });
  });

  it('times out without an ack', async () => {
    const { server } = await startConnectedApp();
    server.acknowledge('notification:ack', () => createDeferred<null>().promise);
    const failure = emitAck().catch((error) => error);

    await advanceTime(15_000);

    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  it('fails at once while disconnected', async () => {
    const { server } = await startConnectedApp();
    await server.setNetwork('offline');

    await expect(emitAck()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('push', () => {
  it('shows a repeated push once', async () => {
    const { server, device } = await startConnectedApp();

    await server.emit('notification:push', buildPush('repeated'));
    await server.emit('notification:push', buildPush('repeated'));

    expect(jest.mocked(device.notifications.showNotification).mock.calls).toEqual([
      [{ id: 'repeated', ...buildPush('repeated') }],
    ]);
  });

  it('acknowledges a repeated push each time', async () => {
    const { server } = await startConnectedApp();

    await server.emit('notification:push', buildPush('repeated'));
    await server.emit('notification:push', buildPush('repeated'));

    expect(server.getEvents('notification:ack')).toEqual([{ id: 'repeated' }, { id: 'repeated' }]);
  });

  it('shows nothing after sign-out', async () => {
    const { server, device } = await startConnectedApp();
    signOut();

    await server.emit('notification:push', buildPush('late'));

    expect(device.notifications.showNotification).not.toHaveBeenCalled();
  });
});
