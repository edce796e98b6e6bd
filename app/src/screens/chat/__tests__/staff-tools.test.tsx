import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import {
  buildMessage,
  buildThread,
  listSentMessages,
  seedThread,
} from '@dev/testing/fixtures/chat';
import { buildPage } from '@dev/testing/fixtures/pages';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';

const SAVED_REPLY = { id: 'reply-1', text: { en: 'Breakfast is at 7.', id: 'Sarapan pukul 7.' } };
const RESOLVE_PATH = '/api/v1/chat-threads/{threadId}/resolve';

function createServer() {
  const server = createFakeServer();
  const lastMessage = buildMessage({ body: 'Two more pillows, please' });
  const thread = buildThread({ ownSide: 'team', lastMessage, waitingSince: lastMessage.sentAt });
  seedThread(server, thread, [lastMessage]);
  server.reply('post', RESOLVE_PATH, thread);
  server.reply('get', '/api/v1/saved-replies', buildPage([SAVED_REPLY]));
  return server;
}

function openThread() {
  return renderScreen(
    'ChatThread',
    { threadId: STAY_ID },
    { role: 'staff', server: createServer() },
  );
}

async function openThreadWithSavedReply() {
  const app = await openThread();
  await app.user.press(await screen.findByRole('button', { name: 'Saved replies' }));
  await app.user.press(await screen.findByText(SAVED_REPLY.text.en));
  return app;
}

function openSavedReplies() {
  const options = { role: 'staff', server: createServer() } as const;
  return renderScreen('SavedReplies', { propertyId: PROPERTY_ID }, options);
}

it("starts a request from a guest's message", async () => {
  const { user } = await openThread();

  await user.press(await screen.findByRole('button', { name: /Create a request/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ManualRequest',
    params: { stayId: STAY_ID, note: 'Two more pillows, please' },
  });
});

it('resolves the thread up to the last message shown', async () => {
  const { user, server } = await openThread();

  await user.press(await screen.findByRole('button', { name: 'No reply needed' }));

  await waitFor(() =>
    expect(server.getRequests('post', RESOLVE_PATH)[0]?.body).toEqual({ lastSequence: 1 }),
  );
});

it('sends a saved reply in both languages', async () => {
  const { user, server } = await openThreadWithSavedReply();

  await user.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(listSentMessages(server)[0]?.translations).toEqual(SAVED_REPLY.text));
});

it('sends an edited saved reply without its translation', async () => {
  const { user, server } = await openThreadWithSavedReply();

  await user.paste(screen.getByLabelText('Write a reply'), 'Breakfast is at 8.');
  await user.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(listSentMessages(server)[0]?.translations).toBeNull());
});

it('saves a new reply for the property', async () => {
  const { user, server } = await openSavedReplies();
  server.reply('post', '/api/v1/saved-replies', SAVED_REPLY);

  await user.press(await screen.findByRole('button', { name: 'New saved reply' }));
  await user.paste(screen.getByLabelText('Reply, English'), 'The pool closes at 21:00.');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(server.getRequests('post', '/api/v1/saved-replies')[0]?.body).toEqual({
      propertyId: PROPERTY_ID,
      text: { en: 'The pool closes at 21:00.', id: '' },
    }),
  );
});

it('refuses a saved reply without any text', async () => {
  const { user } = await openSavedReplies();

  await user.press(await screen.findByRole('button', { name: 'New saved reply' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Write the reply in at least one language.')).toBeOnTheScreen();
});

it('deletes a saved reply after confirmation', async () => {
  const { user, server } = await openSavedReplies();
  await user.press(await screen.findByRole('button', { name: /Delete: Breakfast/ }));
  server.reply('delete', '/api/v1/saved-replies/{savedReplyId}', null);
  server.reply('get', '/api/v1/saved-replies', buildPage([]));

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No replies of your own yet')).toBeOnTheScreen();
});
