import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildOverview } from '@dev/testing/fixtures/management';
import { buildPage } from '@dev/testing/fixtures/pages';
import {
  buildAcceptedRequest,
  buildServiceRequest,
  getTimestamp,
} from '@dev/testing/fixtures/service-requests';
import { getCurrentRoute, renderTab } from '@dev/testing/render-app';

import type { Overview } from '@/hooks/manage/useOverview';
import type { ServiceRequest } from '@/services/queries/service-requests';

const OVERVIEW_PATH = '/api/v1/properties/{propertyId}/overview';
const EMPTY_SETUP = {
  hasCatalog: false,
  hasStay: false,
  hasContactDetails: false,
  hasColleague: false,
};

function openManage(overview: Partial<Overview> = {}, requests: ServiceRequest[] = []) {
  const server = createFakeServer();
  server.reply('get', OVERVIEW_PATH, buildOverview(overview));
  server.reply('get', '/api/v1/properties/{propertyId}/service-requests', buildPage(requests));
  return renderTab('Manage', { role: 'manager', server });
}

function buildOverdueRequest(id = 'request-1') {
  return buildServiceRequest({ id, createdAt: getTimestamp(-34.5), overdueAt: getTimestamp(-4) });
}

describe('the set-up checklist', () => {
  it('leads an empty property to its catalogue', async () => {
    const { user } = await openManage({ setup: EMPTY_SETUP });

    await user.press(await screen.findByRole('button', { name: /Add your catalogue/ }));

    expect(getCurrentRoute()?.name).toBe('CatalogEditor');
  });

  it('counts a step that was finished on another screen', async () => {
    const { user, server } = await openManage({ setup: EMPTY_SETUP });
    await user.press(await screen.findByRole('button', { name: /Invite your staff/ }));
    server.reply(
      'get',
      OVERVIEW_PATH,
      buildOverview({ setup: { ...EMPTY_SETUP, hasColleague: true } }),
    );

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
  });

  it('is gone for a manager who works alone', async () => {
    await openManage({ setup: { ...buildOverview().setup, hasColleague: false } });

    await screen.findByText('All caught up');
    expect(screen.queryByText('Get ready for guests')).toBeNull();
  });
});

describe('what needs attention', () => {
  it('opens an overdue request', async () => {
    const { user } = await openManage({}, [buildOverdueRequest()]);

    await user.press(await screen.findByRole('button', { name: /Overdue · waiting 34 min/ }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'RequestWork',
      params: { requestId: 'request-1' },
    });
  });

  it('lists a request that is past its promised time', async () => {
    await openManage({}, [buildAcceptedRequest({ promisedAt: getTimestamp(-12.5) })]);

    expect(await screen.findByText('Running late by 12 min')).toBeOnTheScreen();
  });

  it('leaves out a request that is on time', async () => {
    await openManage({}, [buildServiceRequest()]);

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('counts the late requests that do not fit', async () => {
    await openManage({}, ['a', 'b', 'c', 'd', 'e'].map(buildOverdueRequest));

    expect(await screen.findByText('2 more in the queue')).toBeOnTheScreen();
  });

  it('leads to the open follow-ups', async () => {
    const { user } = await openManage({ openFollowUpCount: 2 });

    await user.press(await screen.findByRole('button', { name: '2 low ratings to follow up' }));

    expect(getCurrentRoute()?.name).toBe('FollowUps');
  });
});

it("opens the stay of one of today's arrivals", async () => {
  const arrival = {
    id: 'stay-9',
    room: '9',
    guestName: 'Priya Raman',
    currentStatus: 'active' as const,
    endAt: getTimestamp(600),
    guestUserId: null,
  };
  const { user } = await openManage({ arrivals: [arrival] });

  await user.press(await screen.findByRole('button', { name: 'Arriving today: 1' }));
  await user.press(screen.getByRole('button', { name: /Not joined yet/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'StayDetail', params: { stayId: 'stay-9' } });
});
