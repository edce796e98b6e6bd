import { createFakeServer } from '@dev/testing/fake-server';
import { buildEvent } from '@dev/testing/fixtures/explore';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderScreen, renderTab } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import type { CalendarEvent } from '@/services/queries/events';

const GALUNGAN = buildEvent();
const NEXT_GALUNGAN = buildEvent({
  startAt: '2027-08-11T00:00:00+08:00',
  endAt: '2027-08-12T00:00:00+08:00',
});
const YESTERDAY = { startAt: '2027-01-09T18:00:00+08:00', endAt: '2027-01-09T20:00:00+08:00' };
const KECAK = buildEvent({
  ...YESTERDAY,
  id: 'kecak',
  title: { en: 'Kecak', id: '' },
  recurrence: 'daily',
  location: { lat: -8.8291, lng: 115.0849 },
});

function createServer(events: CalendarEvent[]) {
  const server = createFakeServer();
  server.reply('get', '/api/v1/events', buildPage(events));
  return server;
}

function renderEvents(events: CalendarEvent[]) {
  return renderScreen('Events', undefined, { server: createServer(events) });
}

function findCard(text: RegExp) {
  return screen.findByRole('button', { name: text });
}

// The seeded stay then runs from 9 to 14 January.
beforeEach(() => jest.setSystemTime(new Date('2027-01-10T04:00:00Z')));

it('groups events by month', async () => {
  await renderEvents([GALUNGAN, NEXT_GALUNGAN]);

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('August 2027')).toBeOnTheScreen();
});

it('marks only the events that fall in the stay', async () => {
  await renderEvents([GALUNGAN, NEXT_GALUNGAN]);

  expect(await findCard(/Wed 13 Jan/)).toHaveTextContent(/During your stay/);
  expect(await findCard(/Wed 11 Aug/)).not.toHaveTextContent(/During your stay/);
});

it('drops a cached event that has ended', async () => {
  await renderEvents([buildEvent(YESTERDAY)]);

  expect(await screen.findByText('No events coming up')).toBeOnTheScreen();
});

it('keeps a cached daily event after its listed show', async () => {
  await renderEvents([KECAK]);

  expect(await findCard(/Kecak/)).toHaveTextContent(/Every day/);
});

it('explains how to visit respectfully', async () => {
  const { user } = await renderEvents([GALUNGAN]);

  await user.press(await findCard(/Wed 13 Jan/));

  expect(await screen.findByText('How to visit respectfully')).toBeOnTheScreen();
  expect(screen.getByText('Wear a sarong and sash.')).toBeOnTheScreen();
  expect(screen.getByText('Step around offerings.')).toBeOnTheScreen();
  expect(screen.getByText('Ask first.')).toBeOnTheScreen();
});

it('opens the occurrence that was tapped', async () => {
  const { user } = await renderEvents([GALUNGAN, NEXT_GALUNGAN]);

  await user.press(await findCard(/Wed 11 Aug/));

  expect(await screen.findByText('Aug')).toBeOnTheScreen();
});

it('gives directions to an event that has a location', async () => {
  const { user, device } = await renderEvents([KECAK]);
  await user.press(await findCard(/Kecak/));

  await user.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(device.links.openDirections).toHaveBeenCalledWith(KECAK.location);
});

it('shows the next dated event on Home', async () => {
  await renderTab('Home', { server: createServer([KECAK, GALUNGAN, NEXT_GALUNGAN]) });

  expect(await findCard(/Galungan/)).toHaveTextContent(/Wed 13 Jan/);
});
