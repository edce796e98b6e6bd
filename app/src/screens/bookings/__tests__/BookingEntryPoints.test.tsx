import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildSupportThread, seedThread, SUPPORT_THREAD_ID } from '@dev/testing/fixtures/chat';
import { buildEvent, buildPlace } from '@dev/testing/fixtures/explore';
import { buildPage } from '@dev/testing/fixtures/pages';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';

import { addPlainDays, formatDay, toInstant, toPlainDate } from '@/utils/dates';

it('starts a ride to the place from its detail screen', async () => {
  const place = buildPlace();
  const { user } = await renderScreen('PlaceDetail', { placeId: place.id });

  await user.press(await screen.findByRole('button', { name: 'Book a ride here' }));

  expect(await screen.findByRole('button', { name: `Drop-off: ${place.name}` })).toBeOnTheScreen();
});

it('starts a guide booking on the day of the event', async () => {
  const day = addPlainDays(toPlainDate(Date.now()), 3);
  const startAt = toInstant(day).toISOString();
  const event = buildEvent({ startAt, endAt: toInstant(day, '23:00').toISOString() });
  const server = createFakeServer();
  server.reply('get', '/api/v1/events', buildPage([event]));
  const { user } = await renderScreen('EventDetail', { eventId: event.id, startAt }, { server });

  await user.press(await screen.findByRole('button', { name: 'Find a guide' }));

  expect(await screen.findByLabelText(`First day: ${formatDay(day)}`)).toBeOnTheScreen();
});

it('starts a medical booking from an urgent thread', async () => {
  const server = createFakeServer();
  seedThread(server, buildSupportThread({ ownSide: 'team', urgent: true }));
  const params = { threadId: SUPPORT_THREAD_ID };
  const { user } = await renderScreen('ChatThread', params, { role: 'agent', server });

  await user.press(await screen.findByRole('button', { name: 'Arrange medical help' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'NewMedicalBooking', params });
});
