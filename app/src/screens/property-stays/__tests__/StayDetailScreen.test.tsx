import { findButton, pressButton } from '@dev/testing/buttons';
import { screen, within } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildGuestStay, STAY_ID } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';

const STAY_PATH = '/api/v1/stays/{stayId}';

function renderStay(role: 'staff' | 'manager', stay = buildGuestStay()) {
  const server = createFakeServer();
  server.reply('get', STAY_PATH, stay);
  server.reply('get', '/api/v1/stays/{stayId}/statement', {
    entries: [],
    totalIdr: 90_000,
    openRequestCount: 2,
    openTotalIdr: 0,
  });
  return renderScreen('StayDetail', { stayId: STAY_ID }, { role, server });
}

it('shares the invitation in both languages', async () => {
  const { user, device } = await renderStay('staff');

  await user.press(await findButton('Share invitation'));

  expect(device.links.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Welcome .*join\/K7M4XQ\n\nSelamat datang .*join\/K7M4XQ$/),
  );
});

it("hides the manager's actions from staff", async () => {
  await renderStay('staff');

  await screen.findByText('K7M4XQ');
  expect(screen.queryByRole('button', { name: /Edit stay|End stay|Remove/ })).toBeNull();
});

it('shows neither the code nor actions once a manager has ended the stay', async () => {
  await renderStay('manager', buildGuestStay({ status: 'ended', endedAt: new Date().toJSON() }));

  await screen.findByText('Ended');
  expect(screen.queryByText(/K7M4XQ|Manage this stay/)).toBeNull();
});

it('opens the statement', async () => {
  const { user } = await renderStay('staff');

  await user.press(await findButton(/^Statement/));

  expect(await screen.findByText('Charged to the room')).toBeOnTheScreen();
});

it('opens the chat with a guest who has joined', async () => {
  const { user } = await renderStay('staff');

  await user.press(await findButton('Chat with the guest'));

  expect(getCurrentRoute()).toMatchObject({ name: 'ChatThread', params: { threadId: STAY_ID } });
});

it('offers no chat before a guest has joined', async () => {
  await renderStay('staff', buildGuestStay({ members: [] }));

  await screen.findByText('K7M4XQ');
  expect(screen.queryByText('Chat with the guest')).toBeNull();
});

it('moves the guest and keeps the dates', async () => {
  const { user, server } = await renderStay('manager');
  server.reply('put', STAY_PATH, buildGuestStay({ room: '14' }));

  await user.press(await findButton(/^Move to another room/));
  await user.paste(screen.getByLabelText('New room'), '14');
  await user.press(await findButton('Move guest'));

  const { checkIn, checkOut } = buildGuestStay();
  await screen.findByText('Moved to room 14');
  expect(server.getRequests('put', STAY_PATH)[0]?.body).toMatchObject({
    room: '14',
    checkIn,
    checkOut,
  });
});

it('refuses a move to the same room', async () => {
  const { user } = await renderStay('manager');

  await pressButton(/^Move to another room/);
  await user.paste(screen.getByLabelText('New room'), '12');
  await pressButton('Move guest');

  expect(await screen.findByText('The guest is already in this room')).toBeOnTheScreen();
});

it('grants a late checkout', async () => {
  const path = '/api/v1/stays/{stayId}/checkout-time';
  const { user, server } = await renderStay('manager');
  server.reply('put', path, buildGuestStay());

  await user.press(await findButton(/^Late checkout/));
  await user.press(screen.getByRole('radio', { name: '15:00' }));
  await user.press(await findButton('Save'));

  await screen.findByText(/^Checkout is now at/);
  expect(server.getRequests('put', path)[0]?.body).toEqual({ time: '15:00' });
});

it('shows the new code after rotating it', async () => {
  const { user, server } = await renderStay('manager');
  await user.press(await findButton(/^Issue a new code/));
  const rotated = buildGuestStay({ code: 'B8TRW2' });
  server.reply('post', '/api/v1/stays/{stayId}/rotate-code', rotated);
  server.reply('get', STAY_PATH, rotated);

  await user.press(await findButton('Issue new code'));

  expect(await screen.findByText('B8TRW2')).toBeOnTheScreen();
});

it('warns about open requests before ending the stay', async () => {
  const { user } = await renderStay('manager');

  await user.press(await findButton(/^End stay/));

  expect(await screen.findByText(/^2 requests are still open/)).toBeOnTheScreen();
});

it('shows why ending the stay failed', async () => {
  const { user, server } = await renderStay('manager');
  server.refuse('post', '/api/v1/stays/{stayId}/end', { status: 409, message: 'It has ended.' });

  await user.press(await findButton(/^End stay/));
  const sheet = within(screen.getByLabelText('End the stay in room 12?'));
  await user.press(sheet.getByRole('button', { name: 'End stay' }));

  expect(await screen.findByText('It has ended.')).toBeOnTheScreen();
});
