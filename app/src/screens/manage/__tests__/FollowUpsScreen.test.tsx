import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderScreen } from '@dev/testing/render-app';

import type { FollowUp } from '@/hooks/manage/useFollowUps';

const LIST_PATH = '/api/v1/properties/{propertyId}/follow-ups';
const CLOSE_PATH = '/api/v1/follow-ups/{ratingId}/close';

const OPEN_FOLLOW_UP: FollowUp = {
  ratingId: 'rating-1',
  requestId: 'request-1',
  stayId: 'stay-1',
  room: '3',
  guestName: 'Sofia Marin',
  category: 'food',
  stars: 2,
  comment: 'The pizza was cold.',
  tags: ['quality'],
  status: 'open',
  note: '',
  createdAt: '2027-01-09T03:00:00Z',
  closedAt: null,
};
const CLOSED_FOLLOW_UP: FollowUp = {
  ...OPEN_FOLLOW_UP,
  status: 'closed',
  note: 'Sent a new one.',
  closedAt: '2027-01-09T04:00:00Z',
};

function openFollowUps() {
  const server = createFakeServer();
  server.reply('get', LIST_PATH, ({ query }) =>
    buildPage([query.status === 'open' ? OPEN_FOLLOW_UP : CLOSED_FOLLOW_UP]),
  );
  return renderScreen('FollowUps', undefined, { role: 'manager', server });
}

it('closes a follow-up with a note', async () => {
  const { user, server } = await openFollowUps();
  await user.press(await screen.findByRole('button', { name: 'Close follow-up' }));
  server.reply('post', CLOSE_PATH, CLOSED_FOLLOW_UP);
  server.reply('get', LIST_PATH, buildPage([]));

  await user.paste(screen.getByLabelText('What was done?'), 'Sent a new one.');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Nothing to follow up');
  expect(server.getRequests('post', CLOSE_PATH)[0]?.body).toEqual({ note: 'Sent a new one.' });
});

it('asks for a note before closing', async () => {
  const { user } = await openFollowUps();

  await user.press(await screen.findByRole('button', { name: 'Close follow-up' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

it('keeps the note of a closed follow-up', async () => {
  const { user } = await openFollowUps();

  await user.press(screen.getByRole('tab', { name: 'Closed' }));

  expect(await screen.findByText('Sent a new one.')).toBeOnTheScreen();
});
