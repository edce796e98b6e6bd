import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildPage } from '@dev/testing/fixtures/pages';
import { buildGuestStay } from '@dev/testing/fixtures/stays';
import { renderTab } from '@dev/testing/render-app';

import { toInstant, toPlainDate } from '@/utils/dates';

const STAYS_PATH = '/api/v1/properties/{propertyId}/stays';

function renderStays(role: 'staff' | 'manager', stays = [buildGuestStay()]) {
  const server = createFakeServer();
  server.reply('get', STAYS_PATH, buildPage(stays));
  return renderTab('Stays', { role, server });
}

it('shows staff the code of a listed stay while offline', async () => {
  const { user, server } = await renderStays('staff');
  const card = await screen.findByRole('button', { name: /Emma Larsen/ });
  await server.setNetwork('offline');

  await user.press(card);

  expect(await screen.findByText('K7M4XQ')).toBeOnTheScreen();
});

it('marks a stay that leaves today with its checkout time', async () => {
  const today = toPlainDate(Date.now());
  const scheduledEndAt = toInstant(today, '23:59').toISOString();
  await renderStays('staff', [buildGuestStay({ checkOut: today, scheduledEndAt })]);

  expect(await screen.findByText('Leaves today, 23:59')).toBeOnTheScreen();
});

it('asks for the chosen status', async () => {
  const { user, server } = await renderStays('staff');

  await user.press(await screen.findByRole('tab', { name: 'Upcoming' }));

  expect(server.getRequests('get', STAYS_PATH).at(-1)?.query).toEqual({ status: 'pending' });
});

it('searches every status', async () => {
  const { user, server } = await renderStays('staff', []);

  await user.paste(await screen.findByLabelText('Search room, guest or code'), ' tanaka ');

  await screen.findByText('No stay matches');
  expect(server.getRequests('get', STAYS_PATH).at(-1)?.query).toEqual({ search: 'tanaka' });
});

it('says when no stay matches the search', async () => {
  const { user } = await renderStays('staff', []);

  await user.paste(await screen.findByLabelText('Search room, guest or code'), ' tanaka ');

  expect(await screen.findByText('No stay matches')).toBeOnTheScreen();
});

it('offers a manager the first stay', async () => {
  await renderStays('manager', []);

  expect(await screen.findByRole('button', { name: 'Create stay' })).toBeOnTheScreen();
});

it('offers staff no way to create a stay', async () => {
  await renderStays('staff', []);

  await screen.findByText('Stays show here once your manager adds them.');
  expect(screen.queryByRole('button', { name: /stay$/ })).toBeNull();
});
