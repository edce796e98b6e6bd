import { createFakeServer } from '@dev/testing/fake-server';
import { buildMessage, buildThread, FROM_KADEK, seedThread } from '@dev/testing/fixtures/chat';
import { buildPage } from '@dev/testing/fixtures/pages';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { renderScreen } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import * as bubbleModule from '@/components/chat/Bubble';
import type { Message } from '@/utils/chat-messages';

const MESSAGES_PATH = '/api/v1/chat-threads/{threadId}/messages';
const READ_AT = '2027-01-10T08:06:00Z';
const READ_MESSAGE = buildMessage({ readAt: READ_AT });

async function openThread(messages: Message[], thread = buildThread()) {
  const server = createFakeServer();
  seedThread(server, thread, messages);
  const app = await renderScreen('ChatThread', { threadId: STAY_ID }, { server });
  await screen.findAllByText(/Today/);
  return app;
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

it('shows an incoming message with its sender', async () => {
  const { server } = await openThread([READ_MESSAGE]);

  await server.emit('message:new', buildMessage({ ...FROM_KADEK, sequence: 2 }));

  expect(await screen.findByText('Kadek')).toBeOnTheScreen();
});

it('marks an incoming message as read', async () => {
  const { server } = await openThread([READ_MESSAGE]);

  await server.emit('message:new', buildMessage({ ...FROM_KADEK, sequence: 2 }));

  await waitFor(() =>
    expect(server.getEvents('message:read')).toEqual([{ threadId: STAY_ID, sequence: 2 }]),
  );
});

it('leaves a message unread while the app is in the background', async () => {
  const { server } = await openThread([READ_MESSAGE]);
  act(() => focusManager.setFocused(false));

  await server.emit('message:new', buildMessage({ ...FROM_KADEK, sequence: 2 }));

  await screen.findByText('Message 2');
  await advanceTime();
  expect(server.getEvents('message:read')).toEqual([]);
});

it('renders only the row of a new message', async () => {
  const { server } = await openThread([1, 2, 3].map((sequence) => buildMessage({ sequence })));
  const bubbleSpy = jest.spyOn(bubbleModule, 'Bubble');

  await server.emit('message:new', buildMessage({ sequence: 4 }));
  await screen.findByText('Message 4');

  expect(bubbleSpy.mock.calls.map(([props]) => props.text)).toEqual(['Message 4']);
  bubbleSpy.mockRestore();
});

it('shows when the other side read a message, in WITA', async () => {
  const { server } = await openThread([buildMessage()]);

  await server.emit('message:read', {
    threadId: STAY_ID,
    sequence: 1,
    readerId: 'staff-2',
    readerSide: 'team',
    readAt: READ_AT,
  });

  expect(await screen.findByText('Read 16:06')).toBeOnTheScreen();
});

it('shows who is typing until the signal expires', async () => {
  const { server } = await openThread([READ_MESSAGE]);

  await server.emit('typing', { threadId: STAY_ID, userId: 'staff-2', name: 'Kadek' });
  expect(screen.getByText('Kadek is typing')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.queryByText('Kadek is typing')).not.toBeOnTheScreen();
});

it("ignores the user's own typing on another phone", async () => {
  const { server } = await openThread([READ_MESSAGE]);

  await server.emit('typing', { threadId: STAY_ID, userId: 'guest-1', name: 'Emma' });

  expect(screen.queryByText('Emma is typing')).not.toBeOnTheScreen();
});

it('offers a guest no request from a message', async () => {
  await openThread([buildMessage(FROM_KADEK)]);

  expect(screen.queryByRole('button', { name: /Create a request/ })).not.toBeOnTheScreen();
});

it('fetches what was sent during 10 minutes offline, after its last sequence number', async () => {
  const { server } = await openThread([READ_MESSAGE]);
  await server.setNetwork('offline');
  server.reply('get', MESSAGES_PATH, buildPage([buildMessage({ ...FROM_KADEK, sequence: 2 })]));
  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

  await server.setNetwork('online');

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(server.getRequests('get', MESSAGES_PATH)[1]?.query).toEqual({ afterSequence: '1' });
});

it('fetches the missed message when an event skips a sequence number', async () => {
  const { server } = await openThread([READ_MESSAGE]);
  server.reply('get', MESSAGES_PATH, buildPage([buildMessage({ sequence: 2 })]));

  await server.emit('message:new', buildMessage({ sequence: 3 }));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('shows no gap when more than a page was missed', async () => {
  const { server } = await openThread([READ_MESSAGE]);
  await server.setNetwork('offline');
  server.reply('get', MESSAGES_PATH, { items: [buildMessage({ sequence: 90 })], nextCursor: '90' });

  await server.setNetwork('online');

  expect(await screen.findByText('Message 90')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
});

it('loads the page before the oldest message', async () => {
  const { server, user } = await openThread([buildMessage({ sequence: 2 })]);
  server.reply('get', MESSAGES_PATH, ({ query }) =>
    buildPage(query.cursor === '2' ? [READ_MESSAGE] : []),
  );

  await user.press(await screen.findByRole('button', { name: 'Earlier messages', busy: false }));

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Earlier messages' })).not.toBeOnTheScreen();
});

it("shows a saved reply in the reader's language", async () => {
  const translations = { en: 'On our way.', id: 'Kami segera datang.' };

  await openThread([buildMessage({ ...FROM_KADEK, body: translations.id, translations })]);

  expect(screen.getByText('On our way.')).toBeOnTheScreen();
});

it('marks the erased message of a deleted account', async () => {
  await openThread([buildMessage({ senderId: 'guest-2', senderName: '', body: '' })]);

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.getByText('This message was erased.')).toBeOnTheScreen();
});

it('opens a photo in the full-screen viewer', async () => {
  const photo = { id: 'photo-1', url: '/photo', thumbnailUrl: '/thumbnail' };
  const { user } = await openThread([buildMessage({ photo })]);

  await user.press(screen.getByRole('button', { name: /view.*photo/i }));

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

it('offers support in place of the composer once the chat is read-only', async () => {
  await openThread([READ_MESSAGE], buildThread({ isWritable: false }));

  expect(await screen.findByRole('button', { name: 'Message support' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
});

it('calls the front desk from the header', async () => {
  const { user, device } = await openThread([READ_MESSAGE]);

  await user.press(screen.getByRole('button', { name: 'Call the front desk' }));

  expect(device.links.callPhoneNumber).toHaveBeenCalledWith('+62361000000');
});
