import { createFakeServer } from '@dev/testing/fake-server';
import {
  buildMessage,
  buildSupportThread,
  buildThread,
  FROM_KADEK,
} from '@dev/testing/fixtures/chat';
import { buildPage } from '@dev/testing/fixtures/pages';
import { getCurrentRoute, renderTab } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';

const PROPERTY_THREADS_PATH = '/api/v1/properties/{propertyId}/chat-threads';

describe('for a guest', () => {
  it('shows a new message and its unread count at once', async () => {
    const { server } = await renderTab('Chat');
    await screen.findByText('Ask for anything during your stay');
    const lastMessage = buildMessage({ ...FROM_KADEK, body: 'Your driver is here.' });
    const threads = [buildThread({ lastMessage, unreadCount: 7 })];
    server.reply('get', '/api/v1/me/chat-threads', buildPage(threads));

    await server.emit('message:new', lastMessage);

    expect(await screen.findByText('Your driver is here.')).toBeOnTheScreen();
    expect(screen.getByHintText('7 unread messages')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /Chat/ })).toHaveTextContent(/7/);
  });

  it('opens a thread offline that was never opened before', async () => {
    const { server, user } = await renderTab('Chat');
    const row = await screen.findByText('Tamiu Support');
    await server.setNetwork('offline');

    await user.press(row);

    expect(await screen.findByLabelText('Message support')).toBeOnTheScreen();
  });

  it('offers to join a stay when there is none', async () => {
    const server = createFakeServer();
    server.reply('get', '/api/v1/me/chat-threads', buildPage([buildSupportThread()]));
    const { user } = await renderTab('Chat', { server });

    await user.press(await screen.findByText(/Enter your stay code/));

    expect(getCurrentRoute()?.name).toBe('JoinStay');
  });
});

describe('for staff', () => {
  it('shows how long each guest has been waiting', async () => {
    const server = createFakeServer();
    const waitingSince = new Date(Date.now() - 12.5 * 60_000).toISOString();
    const thread = buildThread({ ownSide: 'team', waitingSince, lastMessage: buildMessage() });
    server.reply('get', PROPERTY_THREADS_PATH, buildPage([thread]));

    await renderTab('Chat', { role: 'staff', server });

    expect(await screen.findByText('Waiting 12 min')).toBeOnTheScreen();
  });

  it('searches on the server', async () => {
    const { server, user } = await renderTab('Chat', { role: 'staff' });

    await user.paste(await screen.findByLabelText('Search by guest or room'), 'Hiro ');

    expect(await screen.findByText('No matching chats')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getRequests('get', PROPERTY_THREADS_PATH).at(-1)?.query.search).toBe('Hiro'),
    );
  });

  it('opens their own support chat', async () => {
    const { user } = await renderTab('Chat', { role: 'staff' });

    await user.press(await screen.findByRole('button', { name: 'Tamiu Support' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'ChatThread',
      params: { threadId: 'staff-1' },
    });
  });
});
