import { createFakeServer, type FakeServer } from '@dev/testing/fake-server';
import { buildMessage, buildThread, seedThread } from '@dev/testing/fixtures/chat';
import { buildPage } from '@dev/testing/fixtures/pages';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { renderScreen } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { queryClient } from '@/services/cache/query-client';
import type { Message } from '@/utils/chat-messages';

const MESSAGES_PATH = '/api/v1/chat-threads/{threadId}/messages';
const ERASED_TEXT = 'This message was erased.';
const RELATIVE_MESSAGE = buildMessage({
  senderId: 'guest-2',
  senderName: 'Lars Larsen',
  body: 'I am allergic to nuts',
  readAt: '2027-01-10T08:06:00Z',
});

async function openThread(message: Message = RELATIVE_MESSAGE) {
  const server = createFakeServer();
  seedThread(server, buildThread(), [message]);
  const app = await renderScreen('ChatThread', { threadId: STAY_ID }, { server });
  await screen.findByText(message.body);
  return app;
}

function deleteRelativeAccount(server: FakeServer) {
  const erasedMessage = { ...RELATIVE_MESSAGE, senderName: '', body: '' };
  server.reply('get', '/api/v1/me/chat-erasures', { erasureCount: 1 });
  server.reply('get', MESSAGES_PATH, ({ query }) =>
    buildPage(query.afterSequence === '0' ? [erasedMessage] : []),
  );
}

function serializeCache(): string {
  return JSON.stringify(queryClient.getQueriesData({}));
}

it('erases the message of an account that is deleted while the thread is open', async () => {
  const { server } = await openThread();
  deleteRelativeAccount(server);

  await server.emit('chat:erased', {});

  expect(await screen.findByText(ERASED_TEXT)).toBeOnTheScreen();
});

it('erases the message of an account that was deleted while the phone was offline', async () => {
  const { server } = await openThread();
  await server.setNetwork('offline');
  deleteRelativeAccount(server);

  await server.setNetwork('online');

  expect(await screen.findByText(ERASED_TEXT)).toBeOnTheScreen();
});

it('erases the cache of a thread that is not opened again', async () => {
  const { server, user } = await openThread();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(serializeCache()).toContain(RELATIVE_MESSAGE.body);
  deleteRelativeAccount(server);

  await server.emit('chat:erased', {});

  await waitFor(() => expect(serializeCache()).not.toContain(RELATIVE_MESSAGE.body));
});

it('removes an erased photo from the disk cache', async () => {
  const photo = { id: 'photo-1', url: '/photo', thumbnailUrl: '/thumbnail' };
  const { server } = await openThread({ ...RELATIVE_MESSAGE, photo });
  const clearSpy = jest.spyOn(Image, 'clearDiskCache').mockClear();
  deleteRelativeAccount(server);

  await server.emit('chat:erased', {});

  await waitFor(() => expect(clearSpy).toHaveBeenCalledTimes(1));
});

it('discards the cache once for each erasure', async () => {
  const { server } = await openThread();
  deleteRelativeAccount(server);
  await server.emit('chat:erased', {});
  await screen.findByText(ERASED_TEXT);

  await server.setNetwork('offline');
  await server.setNetwork('online');

  await waitFor(() =>
    expect(server.getRequests('get', MESSAGES_PATH).at(-1)?.query).toEqual({ afterSequence: '1' }),
  );
});
