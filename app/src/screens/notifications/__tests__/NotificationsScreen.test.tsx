import { createFakeServer } from '@dev/testing/fake-server';
import { buildNotification } from '@dev/testing/fixtures/notifications';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderApp, renderScreen } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { screen } from '@testing-library/react-native';

const notification = buildNotification();

function createServerWithUnread() {
  const server = createFakeServer();
  server.reply('get', '/api/v1/notifications', buildPage([notification]));
  server.reply('get', '/api/v1/notifications/unread-count', { unreadCount: 1 });
  return server;
}

it('says what an empty inbox is for', async () => {
  await renderScreen('Notifications', undefined);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it("lists a notification in the user's language", async () => {
  await renderScreen('Notifications', undefined, {
    server: createServerWithUnread(),
    language: 'id',
  });

  expect(await screen.findByText(notification.title.id)).toBeOnTheScreen();
});

it('counts unread notifications on the Account tab', async () => {
  await renderApp({ server: createServerWithUnread() });

  expect(await screen.findByRole('tab', { name: 'Account, 1' })).toBeOnTheScreen();
});

it('lists a push that arrives while the inbox is open', async () => {
  const { server } = await renderScreen('Notifications', undefined);
  await screen.findByText('No notifications yet');
  server.reply('get', '/api/v1/notifications', buildPage([notification]));

  await server.emit('notification:push', {
    title: '',
    body: '',
    data: { notificationId: notification.id },
  });

  expect(await screen.findByText(notification.title.en)).toBeOnTheScreen();
});

it('marks a tapped notification as read', async () => {
  const { user, server } = await renderScreen('Notifications', undefined, {
    server: createServerWithUnread(),
  });

  await user.press(await screen.findByRole('button', { name: /^Unread/ }));
  await advanceTime();

  expect(server.getRequests('post', '/api/v1/notifications/{notificationId}/read')).toMatchObject([
    { params: { notificationId: notification.id } },
  ]);
});

it('marks all as read up to the newest one shown', async () => {
  const { user, server } = await renderScreen('Notifications', undefined, {
    server: createServerWithUnread(),
  });

  await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));
  await advanceTime();

  expect(server.getRequests('post', '/api/v1/notifications/read')).toMatchObject([
    { body: { createdUntil: notification.createdAt } },
  ]);
});

it('loads the next page at the end of the list', async () => {
  const server = createFakeServer();
  const older = buildNotification({ id: 'older', title: { en: 'Older news', id: '' } });
  server.reply('get', '/api/v1/notifications', ({ query }) =>
    query.cursor === 'next' ? buildPage([older]) : buildPage([notification], 'next'),
  );

  await renderScreen('Notifications', undefined, { server });

  expect(await screen.findByText('Older news')).toBeOnTheScreen();
});
