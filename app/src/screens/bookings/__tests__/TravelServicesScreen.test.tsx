import { getTimestamp } from '@dev/testing/fixtures/service-requests';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildBooking, buildServiceClosure } from '@dev/testing/fixtures/bookings';
import { buildPage } from '@dev/testing/fixtures/pages';
import { buildGuestStay, seedGuestStays } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderScreen, renderTab } from '@dev/testing/render-app';

it('opens from Home and lists the lowest price of a service', async () => {
  const { user } = await renderTab('Home');

  await user.press(await screen.findByRole('button', { name: 'Travel Services' }));

  expect(await screen.findByText('From 70,000 IDR a day')).toBeOnTheScreen();
});

it('opens the form of the chosen service', async () => {
  const { user } = await renderScreen('TravelServices', undefined);

  await user.press(await screen.findByRole('button', { name: /Tour guide/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'NewBooking', params: { type: 'guide' } });
});

it('offers no services after the stay has ended', async () => {
  const server = createFakeServer();
  seedGuestStays(server, [buildGuestStay({ status: 'ended' })]);

  await renderScreen('TravelServices', undefined, { server });

  expect(await screen.findByRole('button', { name: /^Join/ })).toBeOnTheScreen();
  expect(screen.queryByText('Airport transfer')).toBeNull();
});

it('offers no services for a cached stay that is past its checkout time', async () => {
  const server = createFakeServer();
  seedGuestStays(server, [buildGuestStay({ scheduledEndAt: getTimestamp(-1) })]);

  await renderScreen('TravelServices', undefined, { server });

  expect(await screen.findByText('No stay yet')).toBeOnTheScreen();
});

it('shows on Home only the closure that falls in the stay', async () => {
  const server = createFakeServer();
  const closures = [buildServiceClosure(2), { ...buildServiceClosure(30), id: 'closure-2' }];
  server.reply('get', '/api/v1/service-closures', buildPage(closures));

  await renderTab('Home', { server });

  expect(await screen.findAllByText('Nyepi falls in your stay')).toHaveLength(1);
});

describe('My bookings', () => {
  it('adds a booking that arrives over the socket', async () => {
    const server = createFakeServer();
    const { user } = await renderScreen('TravelServices', undefined, { server });
    await user.press(await screen.findByRole('button', { name: 'My bookings' }));
    await screen.findByText('No bookings yet');

    await server.emit('booking:updated', buildBooking());

    expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
  });

  it('opens a listed booking offline', async () => {
    const server = createFakeServer();
    server.reply('get', '/api/v1/bookings', buildPage([buildBooking()]));
    const { user } = await renderTab('Requests', { server });
    await user.press(await screen.findByRole('tab', { name: 'Bookings' }));
    const card = await screen.findByRole('button', { name: /Airport transfer/ });
    await server.setNetwork('offline');

    await user.press(card);

    expect(await screen.findByText('NV 482')).toBeOnTheScreen();
  });
});
