import { findButton } from '@dev/testing/buttons';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildGuestStay, STAY_ID } from '@dev/testing/fixtures/stays';
import { renderScreen } from '@dev/testing/render-app';

const STAYS_PATH = '/api/v1/properties/{propertyId}/stays';
const STAY_PATH = '/api/v1/stays/{stayId}';

async function fillNewStay() {
  const app = await renderScreen('StayForm', {}, { role: 'manager' });
  app.server.reply('get', STAY_PATH, buildGuestStay());
  await app.user.paste(await screen.findByLabelText('Guest name'), 'Emma Larsen');
  await app.user.paste(screen.getByLabelText('Room'), '12');
  return app;
}

async function submitOverlappingStay() {
  const app = await fillNewStay();
  app.server.refuse('post', STAYS_PATH, { status: 409, code: 'room_overlap', message: 'Taken' });
  await app.user.press(await findButton('Create stay'));
  await screen.findByText('Taken');
  return app;
}

it('shows the code of a new stay', async () => {
  const { user, server } = await fillNewStay();
  server.reply('post', STAYS_PATH, buildGuestStay());

  await user.press(await findButton('Create stay'));

  expect(await screen.findByText('K7M4XQ')).toBeOnTheScreen();
});

it('confirms an overlap only on the second submit', async () => {
  const { user, server } = await submitOverlappingStay();
  server.reply('post', STAYS_PATH, buildGuestStay());

  await user.press(await findButton('Save with the overlap'));

  await screen.findByText('K7M4XQ');
  expect(server.getRequests('post', STAYS_PATH)).toMatchObject([
    { body: { confirmOverlap: false } },
    { body: { confirmOverlap: true } },
  ]);
});

it('withdraws the confirmation when the room changes', async () => {
  const { user } = await submitOverlappingStay();

  await user.paste(screen.getByLabelText('Room'), '14');

  expect(await findButton('Create stay')).toBeOnTheScreen();
});

it('saves an edit with the unchanged fields', async () => {
  const server = createFakeServer();
  server.reply('get', STAY_PATH, buildGuestStay());
  server.reply('put', STAY_PATH, buildGuestStay());
  const { user } = await renderScreen('StayForm', { stayId: STAY_ID }, { role: 'manager', server });

  await user.paste(await screen.findByLabelText('Guest name'), 'Emma Berg');
  await user.press(await findButton('Save'));

  expect(server.getRequests('put', STAY_PATH)[0]?.body).toMatchObject({
    guestName: 'Emma Berg',
    room: '12',
    roomName: 'Frangipani Suite',
  });
});
