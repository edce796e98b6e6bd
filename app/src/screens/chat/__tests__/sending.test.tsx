import { FAKE_PHOTO } from '@dev/testing/fake-device';
import { Refusal } from '@dev/testing/fake-http-server';
import { buildMessage, listSentMessages } from '@dev/testing/fixtures/chat';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { renderScreen, restartApp, type RenderedApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/cache/query-client';
import { getMessagesQuery } from '@/services/queries/chat-messages';

async function openThread() {
  const app = await renderScreen('ChatThread', { threadId: STAY_ID });
  await screen.findByText('Say hello');
  return app;
}

function getComposer() {
  return screen.getByLabelText('Message the villa');
}

/** In the server's order. The list recycles its rows, so the rendered tree has no order. */
function getCachedBodies() {
  return queryClient.getQueryData(getMessagesQuery(STAY_ID).queryKey)?.map(({ body }) => body);
}

async function sendText({ user }: RenderedApp, text: string) {
  await user.paste(getComposer(), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

async function attachPhoto({ user }: RenderedApp) {
  await user.press(screen.getByRole('button', { name: /add.*photo/i }));
  await user.press(screen.getByRole('button', { name: /library/i }));
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function sendRefusedPhoto(app: RenderedApp) {
  app.server.acknowledge('message:send', () => {
    throw new Refusal({ status: 422, message: 'Try again.' });
  });
  await attachPhoto(app);
  await sendText(app, 'Is this far?');
  await screen.findByText('Not sent. Try again.');
}

it('sends the trimmed text through the socket', async () => {
  const app = await openThread();

  await sendText(app, ' Terima kasih 🙏 ');

  await screen.findByText('Sent');
  expect(app.server.getEvents('message:send')).toMatchObject([{ body: 'Terima kasih 🙏' }]);
});

it('empties the composer after sending', async () => {
  const app = await openThread();

  await sendText(app, ' Terima kasih 🙏 ');

  await screen.findByText('Sent');
  expect(getComposer()).toHaveDisplayValue('');
});

it('shows "Sending…" offline and delivers after the reconnect', async () => {
  const app = await openThread();
  await app.server.setNetwork('offline');

  await sendText(app, 'Could we leave at 07:30?');
  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  await app.server.setNetwork('online');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText('Sending…')).not.toBeOnTheScreen();
});

it('delivers five queued messages in order after a restart', async () => {
  const app = await openThread();
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  await app.server.setNetwork('offline');
  for (const text of texts) await sendText(app, text);

  const { user } = await restartApp(app);
  await user.press(await screen.findByRole('tab', { name: 'Chat' }));
  await user.press(await screen.findByText('Sending…'));
  await app.server.setNetwork('online');

  await waitFor(() => expect(screen.queryByText('Sending…')).not.toBeOnTheScreen());
  expect(getCachedBodies()).toEqual(texts);
});

it('retries over HTTP with the same client id when the reply is lost', async () => {
  const app = await openThread();
  app.server.acknowledge('message:send', () => new Promise(() => {}));

  await sendText(app, 'Hello');
  await act(() => jest.advanceTimersByTimeAsync(17_000));

  const [first, retry] = listSentMessages(app.server);
  expect(retry).toEqual(first);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.queryByText('Sending…')).not.toBeOnTheScreen();
});

it('clears "Sending…" when the message arrives as an event before its reply', async () => {
  const app = await openThread();
  app.server.acknowledge('message:send', () => new Promise(() => {}));
  await sendText(app, 'Hello');
  const { clientId } = listSentMessages(app.server)[0]!;

  await app.server.emit('message:new', buildMessage({ clientId, body: 'Hello' }));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('keeps a text over 2,000 characters in the composer and names the excess', async () => {
  const app = await openThread();

  await sendText(app, 'a'.repeat(2003));

  expect(screen.getByText(/Shorten this one by 3\./)).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('a'.repeat(2003));
  expect(listSentMessages(app.server)).toEqual([]);
});

it('counts an emoji as one character', async () => {
  const app = await openThread();

  await sendText(app, '😀'.repeat(2000));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('shows the reason for a refusal and returns the text for editing', async () => {
  const app = await openThread();
  app.server.acknowledge('message:send', () => {
    throw new Refusal({ status: 404, message: 'You do not have access to this chat.' });
  });
  await sendText(app, 'Hello');
  await screen.findByText('Not sent. You do not have access to this chat.');

  await app.user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(getComposer()).toHaveDisplayValue('Hello');
});

it('does not deliver an unsent message that the user removed', async () => {
  const app = await openThread();
  await app.server.setNetwork('offline');
  await sendText(app, 'Never mind');

  await app.user.press(await screen.findByRole('button', { name: 'Remove unsent message' }));
  await app.server.setNetwork('online');
  await advanceTime();

  expect(listSentMessages(app.server)).toEqual([]);
});

it('uploads an attached photo and sends its id with the caption', async () => {
  const app = await openThread();
  await attachPhoto(app);

  await sendText(app, 'Is this far?');

  await screen.findByText('Sent');
  expect(app.device.photos.persistPhoto).toHaveBeenCalledWith(FAKE_PHOTO.uri);
  expect(listSentMessages(app.server)).toMatchObject([
    { body: 'Is this far?', photoId: 'photo-1' },
  ]);
});

it('keeps a draft across a restart', async () => {
  const app = await openThread();
  await app.user.paste(getComposer(), 'Could we');

  const { user } = await restartApp(app);
  await user.press(await screen.findByRole('tab', { name: 'Chat' }));
  await user.press(await screen.findByText('Draft: Could we'));

  expect(await screen.findByLabelText('Message the villa')).toHaveDisplayValue('Could we');
});

it('keeps an attached photo across a restart', async () => {
  const app = await openThread();
  await attachPhoto(app);

  const { user } = await restartApp(app);
  await user.press(await screen.findByRole('tab', { name: 'Chat' }));
  await user.press(await screen.findByText('Draft: Photo'));
  await user.press(await screen.findByRole('button', { name: 'Send' }));

  await screen.findByText('Sent');
  expect(listSentMessages(app.server)).toMatchObject([{ photoId: 'photo-1' }]);
});

it('returns the photo of a refused message for editing', async () => {
  const app = await openThread();
  await sendRefusedPhoto(app);

  await app.user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  expect(app.device.photos.listPersistedPhotos()).toEqual(['photo-1.jpg']);
});

it('keeps both photos when Edit meets a composer that has one', async () => {
  const app = await openThread();
  await sendRefusedPhoto(app);
  await attachPhoto(app);

  await app.user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(screen.getByText('Send or remove the attached photo first.')).toBeOnTheScreen();
  expect(app.device.photos.listPersistedPhotos()).toEqual(['photo-1.jpg', 'photo-2.jpg']);
});

it('sends one typing signal for a burst of keystrokes', async () => {
  const { user, server } = await openThread();

  await user.type(getComposer(), 'Hey');

  expect(server.getEvents('typing')).toEqual([{ threadId: STAY_ID }]);
});
