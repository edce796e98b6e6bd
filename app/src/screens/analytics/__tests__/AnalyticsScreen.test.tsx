import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildAnalytics, EMPTY_METRICS } from '@dev/testing/fixtures/analytics';
import { NASI_GORENG } from '@dev/testing/fixtures/catalog';
import { renderScreen } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';

import type { Analytics } from '@/hooks/analytics/useAnalytics';
import { buildRequestLine } from '@/utils/catalog';

const ANALYTICS_PATH = '/api/v1/properties/{propertyId}/analytics';

async function openAnalytics(overrides: Partial<Analytics> = {}) {
  const server = createFakeServer();
  server.reply('get', ANALYTICS_PATH, buildAnalytics(overrides));
  const app = await renderScreen(
    'Tabs',
    { screen: 'Manage', params: { screen: 'Analytics' } },
    { role: 'manager', server },
  );
  // LineChart sets state in its mount effects, so the reply has to arrive inside `act`.
  await advanceTime();
  return app;
}

it('compares the median response with the previous period', async () => {
  await openAnalytics();

  expect(await screen.findByText('6 min')).toBeOnTheScreen();
  expect(screen.getByText('2 min faster')).toBeOnTheScreen();
});

it('shows "No data" for the median, the on-time rate and the rating', async () => {
  await openAnalytics({ current: { ...EMPTY_METRICS, requestCount: 1 }, previous: EMPTY_METRICS });

  expect(await screen.findAllByText('No data')).toHaveLength(3);
});

it('explains a period that has no requests', async () => {
  await openAnalytics({ current: EMPTY_METRICS });

  expect(await screen.findByText('No requests in this period')).toBeOnTheScreen();
});

it.each([
  'Food & Drink: 70, previously 60. Cleaning: 42, previously 40',
  '12–14 Dec 2026: 4.4. 8–10 Jan 2027: 4.8',
  '08:00: 40, previously 60. 19:00: 72, previously 40',
  'Phone: 112, previously 100',
])('gives a screen reader the chart as "%s"', async (name) => {
  await openAnalytics();

  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('loads the chosen range', async () => {
  const { user, server } = await openAnalytics();
  await screen.findByText('6 min');
  server.reply('get', ANALYTICS_PATH, buildAnalytics({ firstDay: '2027-01-04' }));

  await user.press(screen.getByRole('tab', { name: '7 days' }));
  await advanceTime();

  expect(screen.getByText('Villa Kemuning · 4–10 Jan 2027')).toBeOnTheScreen();
  expect(server.getRequests('get', ANALYTICS_PATH).at(-1)?.query).toEqual({ days: '7' });
});

it('lists the top items beyond the first three on request', async () => {
  const topItems = [4, 3, 2, 1].map((count) => ({
    line: buildRequestLine({ ...NASI_GORENG, id: `item-${count}` }, 1),
    count,
    previousCount: 0,
  }));
  const { user } = await openAnalytics({ topItems });
  await screen.findByText('2 orders');
  expect(screen.queryByText('1 order')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'All' }));

  expect(screen.getByText('1 order')).toBeOnTheScreen();
});

it('shows recent comments with their room', async () => {
  await openAnalytics({
    comments: [
      {
        id: 'rating-1',
        stars: 5,
        comment: 'Delicious',
        room: '7',
        category: 'food',
        createdAt: '2027-01-09T03:00:00Z',
      },
    ],
  });

  expect(await screen.findByText('Delicious')).toBeOnTheScreen();
  expect(screen.getByText('Room 7 · Food & Drink')).toBeOnTheScreen();
});
