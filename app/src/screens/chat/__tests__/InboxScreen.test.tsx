import { createFakeServer } from '@dev/testing/fake-server';
import {
  buildMessage,
  buildSupportThread,
  seedThread,
  SUPPORT_THREAD_ID,
} from '@dev/testing/fixtures/chat';
import { buildPage } from '@dev/testing/fixtures/pages';
import { getCurrentRoute, renderScreen, renderTab } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ChatThread } from '@/services/queries/chat-threads';

const CLAIM_PATH = '/api/v1/chat-threads/{threadId}/claim';
const LOCATION = { lat: -8.6558, lng: 115.132, source: 'phone' } as const;
const MESSAGE = buildMessage({ threadId: SUPPORT_THREAD_ID, body: '', location: LOCATION });
const URGENT_THREAD = buildSupportThread({
  ownSide: 'team',
  urgent: true,
  waitingSince: MESSAGE.sentAt,
  lastMessage: MESSAGE,
});

function createServer(thread: ChatThread) {
  const server = createFakeServer();
  seedThread(server, thread, [MESSAGE]);
  server.reply('get', '/api/v1/support-threads', ({ query }) =>
    buildPage(query.view === 'open' ? [thread] : []),
  );
  server.reply('post', CLAIM_PATH, thread);
  return server;
}

function openInbox() {
  return renderTab('Inbox', { role: 'agent', server: createServer(URGENT_THREAD) });
}

function openThread(overrides: Partial<ChatThread> = {}) {
  const server = createServer({ ...URGENT_THREAD, ...overrides });
  return renderScreen('ChatThread', { threadId: SUPPORT_THREAD_ID }, { role: 'agent', server });
}

it('shows an urgent chat as soon as its message arrives', async () => {
  const { server } = await renderTab('Inbox', { role: 'agent' });
  await screen.findByText('All caught up');
  server.reply('get', '/api/v1/support-threads', buildPage([URGENT_THREAD]));

  await server.emit('message:new', MESSAGE);

  expect(await screen.findByText('Urgent · waiting 1 min')).toBeOnTheScreen();
  expect(screen.getByText('Villa Kemuning, Ubud · Room 12')).toBeOnTheScreen();
});

it('claims an urgent chat and opens it', async () => {
  const { user, server } = await openInbox();

  await user.press(await screen.findByRole('button', { name: 'Claim and reply' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('ChatThread'));
  expect(server.getRequests('post', CLAIM_PATH)).toHaveLength(1);
});

it('stays in the Inbox when another agent claimed first', async () => {
  const { user, server } = await openInbox();
  server.refuse('post', CLAIM_PATH, { status: 409, message: 'Another agent has claimed it.' });

  await user.press(await screen.findByRole('button', { name: 'Claim and reply' }));

  expect(await screen.findByText('Another agent has claimed it.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Inbox');
});

it('switches to the closed chats', async () => {
  const { user } = await openInbox();

  await user.press(await screen.findByRole('tab', { name: 'Closed' }));

  expect(await screen.findByText('No closed chats')).toBeOnTheScreen();
});

it('searches the open chats', async () => {
  const { user, server } = await openInbox();

  await user.press(await screen.findByRole('button', { name: 'Search' }));
  await user.paste(screen.getByLabelText('Search by guest or room'), 'Emma');

  await waitFor(() =>
    expect(server.getRequests('get', '/api/v1/support-threads').at(-1)?.query.search).toBe('Emma'),
  );
});

it('opens a shared location in the maps app', async () => {
  const { user, device } = await openThread();

  await user.press(await screen.findByText('Phone’s location'));

  expect(device.links.openDirections).toHaveBeenCalledWith(LOCATION);
});

it("calls the guest's property from the details", async () => {
  const { user, device } = await openThread();

  await user.press(await screen.findByRole('button', { name: 'Guest details' }));
  await user.press(screen.getByRole('button', { name: 'Call Villa Kemuning' }));

  expect(device.links.callPhoneNumber).toHaveBeenCalledWith('+62361000000');
});

it('names the assignee when taking a chat over', async () => {
  const { user, server } = await openThread({ assignee: { id: 'agent-2', name: 'Sari' } });

  await user.press(await screen.findByRole('button', { name: 'Take over' }));

  await waitFor(() =>
    expect(server.getRequests('post', CLAIM_PATH)[0]?.body.expectedAssigneeId).toBe('agent-2'),
  );
});

it('tells VoiceOver who has the chat', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openThread({ assignee: { id: 'agent-2', name: 'Dewi' } });

  await screen.findByText('Assigned to Dewi');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Assigned to Dewi',
    { queue: true },
  );
});

it('offers to reopen a chat after closing it', async () => {
  const { user, server } = await openThread({ assignee: { id: 'agent-1', name: 'Nyoman' } });
  const closeButton = await screen.findByRole('button', { name: 'Close chat' });
  const closedThread = buildSupportThread({ ownSide: 'team', isClosed: true });
  server.reply('post', '/api/v1/chat-threads/{threadId}/resolve', closedThread);
  seedThread(server, closedThread);

  await user.press(closeButton);

  expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
});
