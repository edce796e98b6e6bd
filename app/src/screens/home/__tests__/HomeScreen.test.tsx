import { findButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { FRESH_TOWELS, seedCatalog } from '@dev/testing/fixtures/catalog';
import {
  buildAcceptedRequest,
  buildCompletedRequest,
  buildServiceRequest,
  getTimestamp,
  seedStayRequests,
} from '@dev/testing/fixtures/service-requests';
import { buildGuestStay, seedGuestStays, STAY_ID } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ServiceRequest } from '@/services/queries/service-requests';
import type { GuestStay } from '@/services/queries/stays';
import { buildRequestLine } from '@/utils/catalog';

const CREATE_PATH = '/api/v1/service-requests';
const TRANSITION_PATH = '/api/v1/service-requests/{requestId}/transitions';

async function renderHome({
  stays = [buildGuestStay()],
  requests = [],
}: { stays?: GuestStay[]; requests?: ServiceRequest[] } = {}) {
  const server = createFakeServer();
  seedGuestStays(server, stays);
  seedStayRequests(server, requests);
  server.reply('post', TRANSITION_PATH, buildServiceRequest({ version: 2, status: 'cancelled' }));
  const app = await renderApp({ server });
  await screen.findByText('Room 12');
  return app;
}

describe('one touch', () => {
  it('sends one of the item', async () => {
    const { user, server } = await renderHome();
    await user.press(await findButton('Fresh towels'));
    await screen.findByText('Sent to the team');
    expect(server.getRequests('post', CREATE_PATH)).toMatchObject([
      {
        body: { stayId: STAY_ID, category: 'amenity', items: [{ itemId: 'fresh-towels', qty: 1 }] },
      },
    ]);
  });

  it('cancels the request on Undo', async () => {
    const { user, server } = await renderHome();
    await user.press(await findButton('Fresh towels'));
    await user.press(await findButton('Undo'));
    await screen.findByText('Request cancelled');
    expect(server.getRequests('post', TRANSITION_PATH)).toMatchObject([
      { body: { status: 'cancelled' } },
    ]);
  });

  it('never sends a request that was undone offline', async () => {
    const { user, server } = await renderHome();
    const chip = await findButton('Fresh towels');
    await server.setNetwork('offline');
    await user.press(chip);
    await user.press(await findButton('Undo'));
    await screen.findByText('Request cancelled');
    await server.setNetwork('online');
    await advanceTime();
    expect(server.getRequests('post', CREATE_PATH)).toEqual([]);
  });

  it('cancels an undone request whose reply was lost', async () => {
    const { user, server } = await renderHome();
    server.reply('post', CREATE_PATH, ({ body }) => {
      seedStayRequests(server, [buildServiceRequest({ clientId: body.clientId })]);
      throw new TypeError('Network request failed');
    });
    await user.press(await findButton('Fresh towels'));
    await user.press(await findButton('Undo'));
    await server.setNetwork('online');
    await waitFor(() => expect(server.getRequests('post', TRANSITION_PATH)).toHaveLength(1));
  });

  it('asks for a time outside the service hours', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:00+08:00'));
    const server = createFakeServer();
    seedCatalog(server, {
      serviceHours: [{ category: 'amenity', opensAt: '07:00', closesAt: '22:00' }],
    });
    const { user } = await renderApp({ server });
    await user.press(await findButton('Fresh towels'));
    expect(await findButton('Preferred time: Choose')).toBeOnTheScreen();
  });

  it('opens the open request instead of repeating it', async () => {
    const { user } = await renderHome({
      requests: [buildServiceRequest({ items: [buildRequestLine(FRESH_TOWELS, 1)] })],
    });
    await screen.findByText('Sent to the team');
    await user.press(await findButton('Fresh towels'));
    expect(getCurrentRoute()).toMatchObject({
      name: 'RequestDetail',
      params: { requestId: 'request-1' },
    });
  });
});

describe('live request', () => {
  it('shows the promised time when staff accept', async () => {
    const { server } = await renderHome({ requests: [buildServiceRequest()] });
    await screen.findByText('Sent to the team');
    await server.emit('request:updated', buildAcceptedRequest());
    expect(await screen.findByText('Promised by')).toBeOnTheScreen();
  });

  it('ignores an event that is older than the shown state', async () => {
    const { server } = await renderHome({ requests: [buildAcceptedRequest()] });
    await screen.findByText('We are on it');
    await server.emit('request:created', buildServiceRequest());
    await advanceTime();
    expect(screen.getByText('We are on it')).toBeOnTheScreen();
  });

  it('says that a request past its promised time is running late', async () => {
    await renderHome({ requests: [buildAcceptedRequest({ promisedAt: getTimestamp(-1) })] });
    expect(await screen.findByText('Running late')).toBeOnTheScreen();
  });

  it('counts the other open requests', async () => {
    await renderHome({
      requests: [buildServiceRequest(), buildServiceRequest({ id: 'request-2' })],
    });
    expect(await screen.findByText('1 more open request')).toBeOnTheScreen();
  });

  it('invites a rating just after completion', async () => {
    await renderHome({ requests: [buildCompletedRequest()] });
    expect(await screen.findByText('Rate')).toBeOnTheScreen();
  });
});

describe('stay', () => {
  it('says when requests open for a pending stay', async () => {
    await renderHome({ stays: [buildGuestStay({ status: 'pending' })] });
    expect(screen.getByText(/Requests open on/)).toBeOnTheScreen();
  });

  it('treats a stay past its checkout time as ended', async () => {
    await renderHome({ stays: [buildGuestStay({ scheduledEndAt: getTimestamp(-1) })] });
    expect(screen.getByText(/Your stay has ended/)).toBeOnTheScreen();
  });

  it('shows a room move without a refresh', async () => {
    const { server } = await renderHome();
    seedGuestStays(server, [buildGuestStay({ room: '14' })]);
    await server.emit('stay:updated', { stayId: STAY_ID, propertyId: PROPERTY_ID });
    expect(await screen.findByText('Room 14')).toBeOnTheScreen();
  });

  it('switches to another stay', async () => {
    const { user } = await renderHome({
      stays: [buildGuestStay(), buildGuestStay({ id: 'stay-2', room: '7' })],
    });
    await user.press(await findButton('Switch stay'));
    await user.press(screen.getByRole('radio', { name: /Room 7/ }));
    expect(await screen.findByText('Room 7')).toBeOnTheScreen();
  });
});

it('announces the status of the open request to VoiceOver', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await renderHome({ requests: [buildServiceRequest()] });
  await screen.findByText('Sent to the team');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Sent to the team',
    { queue: true },
  );
});
