import { buildProfile, seedProfile } from '@dev/testing/fixtures/accounts';
import { buildNotification } from '@dev/testing/fixtures/notifications';
import { buildPage } from '@dev/testing/fixtures/pages';
import { createFakeServer } from '@dev/testing/fake-server';
import { renderApp, renderScreen, renderTab, restartApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { signOut, startSession } from '@/services/session';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-US' }]) }));

const NOTIFICATION_TITLE = buildNotification().title.en;

async function renderLoadedInbox() {
  const server = createFakeServer();
  server.reply('get', '/api/v1/notifications', buildPage([buildNotification()]));
  const app = await renderScreen('Notifications', undefined, { server });
  await screen.findByText(NOTIFICATION_TITLE);
  return app;
}

it.each(['in_ID', 'in', 'id-ID'])(
  'starts in Indonesian on a phone set to %s',
  async (languageTag) => {
    jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], languageTag }]);

    await renderApp({ role: null });

    expect(screen.getByRole('button', { name: 'Masuk' })).toBeOnTheScreen();
  },
);

it('draws from the cache on a warm start without a network', async () => {
  const app = await renderLoadedInbox();
  await app.server.setNetwork('offline');

  await restartApp(app);
  act(() => navigationRef.navigate('Notifications'));

  expect(screen.getByText(NOTIFICATION_TITLE)).toBeOnTheScreen();
});

describe('after the next user signs in', () => {
  async function switchUser() {
    const { server, device } = await renderLoadedInbox();
    await advanceTime(1000);

    act(signOut);
    seedProfile(
      server,
      buildProfile('guest', { id: 'guest-2', name: 'Made', email: 'made@example.com' }),
    );
    server.reply('get', '/api/v1/notifications', () => new Promise(() => {}));
    await act(() => startSession({ token: 'second-token' }));
    act(() => navigationRef.navigate('Notifications'));
    await advanceTime(1000);
    return device;
  }

  it("shows none of the previous user's data", async () => {
    await switchUser();

    expect(screen.queryByText(NOTIFICATION_TITLE)).not.toBeOnTheScreen();
  });

  it("stores none of the previous user's data", async () => {
    const { getAllKeys, getItem } = (await switchUser()).keyValueStorage;

    expect(getAllKeys().map(getItem).join()).not.toMatch(/guest@example.com|on its way/);
  });

  it("has cleared the previous user's notifications", async () => {
    const { notifications } = await switchUser();

    expect(notifications.clearNotifications).toHaveBeenCalled();
  });
});

it('returns to Sign in with the reason after a 401', async () => {
  const server = createFakeServer();
  server.refuse('get', '/api/v1/notifications/unread-count', { status: 401, message: 'Sign in.' });

  await renderApp({ server });

  expect(
    await screen.findByText('Your session has ended. Please sign in again.'),
  ).toBeOnTheScreen();
});

it('refetches the open screen on a return to the foreground', async () => {
  const { server } = await renderLoadedInbox();
  server.reply('get', '/api/v1/notifications', buildPage([]));
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);

  act(() => listeners.forEach((listener) => listener('background')));
  act(() => listeners.forEach((listener) => listener('active')));

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('leaves the workspace of a deactivated staff member', async () => {
  const { server } = await renderTab('Account', { role: 'staff' });
  await screen.findByText('Villa Kemuning · Staff');
  seedProfile(server, buildProfile('staff', { role: 'guest', memberships: [] }));

  await server.disconnectSockets();
  await advanceTime();

  expect(screen.queryByText('Villa Kemuning · Staff')).not.toBeOnTheScreen();
});

it('replaces a crashed screen with an error that can be retried', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createFakeServer();
  server.reply(
    'get',
    '/api/v1/notifications',
    buildPage([buildNotification({ title: undefined })]),
  );

  await renderScreen('Notifications', undefined, { server });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  errorLog.mockRestore();
});
