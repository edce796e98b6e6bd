import { getButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { buildProfile, PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { seedQueue } from '@dev/testing/fixtures/queue';
import {
  buildAcceptedRequest,
  buildCompletedRequest,
  buildServiceRequest,
  getTimestamp,
} from '@dev/testing/fixtures/service-requests';
import { renderApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ALERT_INTERVAL_MS } from '@/hooks/queue/useQueueAlert';

const TRANSITIONS_PATH = '/api/v1/service-requests/{requestId}/transitions';

const foodRequest = buildServiceRequest({ id: 'food', room: '12', createdAt: getTimestamp(-1) });
const phoneRequest = buildServiceRequest({
  id: 'phone',
  room: '3',
  category: 'amenity',
  channel: 'phone',
  createdAt: getTimestamp(-6),
});
const overdueRequest = buildServiceRequest({
  id: 'overdue',
  room: '7',
  category: 'maintenance',
  createdAt: getTimestamp(-34),
  overdueAt: getTimestamp(-4),
});
const ownRequest = buildAcceptedRequest({ id: 'own', room: '5' });

async function renderQueue(requests = [foodRequest], profile = buildProfile('staff')) {
  const server = createFakeServer();
  seedQueue(server, requests);
  const app = await renderApp({ role: 'staff', server, profile });
  await screen.findByRole('button', { name: /^New: \d/ });
  return app;
}

/** FlashList recycles its cells, so the order on screen is that of their offsets. */
function listRooms() {
  const getOffset = (element: typeof screen.root): number =>
    element.props.style?.top ?? getOffset(element.parent!);
  return screen
    .queryAllByText(/^Room \d+$/)
    .sort((first, second) => getOffset(first) - getOffset(second))
    .map((element) => element.props.children);
}

describe('live updates', () => {
  it('shows a request that arrives over the socket', async () => {
    const { server } = await renderQueue([]);

    await server.emit('request:created', foodRequest);

    expect(await screen.findByText('90,000 IDR')).toBeOnTheScreen();
  });

  it('does not reopen a completed request for a late event', async () => {
    const { server } = await renderQueue([foodRequest]);

    await server.emit('request:updated', buildCompletedRequest({ id: 'food' }));
    await server.emit('request:updated', buildAcceptedRequest({ id: 'food' }));

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('pins a request once its SLA passes, without an event', async () => {
    await renderQueue([buildServiceRequest({ overdueAt: getTimestamp(1) })]);

    await advanceTime(70_000);

    expect(screen.getByText(/^Overdue · waiting/)).toBeOnTheScreen();
  });

  it('marks a request past its promised time as running late', async () => {
    await renderQueue([buildAcceptedRequest({ promisedAt: getTimestamp(-2) })]);

    expect(screen.getByText(/^Running late/)).toBeOnTheScreen();
  });
});

describe('order and filters', () => {
  const requests = [foodRequest, ownRequest, phoneRequest, overdueRequest];

  it('lists overdue, new and accepted requests in that order, oldest first', async () => {
    await renderQueue(requests);

    expect(listRooms()).toEqual(['Room 7', 'Room 3', 'Room 12', 'Room 5']);
  });

  it('keeps the overdue request first when sorted by newest', async () => {
    const { user } = await renderQueue(requests);

    await user.press(getButton('Oldest first'));

    expect(listRooms()).toEqual(['Room 7', 'Room 12', 'Room 3', 'Room 5']);
  });

  it.each(['Mine', 'Accepted: 1'])('keeps the overdue request under %s', async (name) => {
    const { user } = await renderQueue(requests);

    await user.press(getButton(name));

    expect(listRooms()).toEqual(['Room 7', 'Room 5']);
  });

  it.each([
    ['Category', 'Amenities'],
    ['Channel', 'Phone'],
  ])('filters by %s', async (filterName, optionName) => {
    const { user } = await renderQueue(requests);

    await user.press(getButton(filterName));
    await user.press(screen.getByRole('radio', { name: new RegExp(optionName) }));

    expect(listRooms()).toEqual(['Room 7', 'Room 3']);
  });

  it('offers to clear a filter that matches nothing', async () => {
    const { user } = await renderQueue([foodRequest]);
    await user.press(getButton('Mine'));

    await user.press(getButton('Show all open requests'));

    expect(listRooms()).toEqual(['Room 12']);
  });

  it('lists finished requests under their own filter', async () => {
    const { user } = await renderQueue([foodRequest, buildCompletedRequest({ room: '9' })]);

    await user.press(getButton('Finished'));

    await screen.findByText('Completed');
    expect(listRooms()).toEqual(['Room 9']);
  });

  it("switches to another property's queue", async () => {
    const memberships = [
      { propertyId: PROPERTY_ID, propertyName: 'Villa Kemuning', role: 'staff' as const },
      { propertyId: 'property-2', propertyName: 'Pantai Biru', role: 'staff' as const },
    ];
    const { user } = await renderQueue(
      [foodRequest, { ...phoneRequest, propertyId: 'property-2' }],
      buildProfile('staff', { memberships }),
    );

    await user.press(getButton(/^Switch property/));
    await user.press(screen.getByRole('radio', { name: /Pantai Biru/ }));

    await screen.findByText('Room 3');
    expect(listRooms()).toEqual(['Room 3']);
  });
});

describe('Accept', () => {
  it('moves the request to Accepted with one tap', async () => {
    const { user, server } = await renderQueue();
    server.reply('post', TRANSITIONS_PATH, buildAcceptedRequest({ id: 'food' }));

    await user.press(getButton('Accept, room 12'));

    expect(await screen.findByRole('button', { name: 'Accepted: 1' })).toBeOnTheScreen();
  });

  it('tells a screen reader which request was accepted', async () => {
    const { user, server } = await renderQueue();
    server.reply('post', TRANSITIONS_PATH, buildAcceptedRequest({ id: 'food' }));

    await user.press(getButton('Accept, room 12'));
    await advanceTime();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Request from room 12 accepted',
    );
  });

  it('says that a connection is required when offline', async () => {
    const { user, server } = await renderQueue();
    await server.setNetwork('offline');

    await user.press(getButton('Accept, room 12'));

    expect(await screen.findByText(/^Connection required/)).toBeOnTheScreen();
  });
});

describe('alert', () => {
  it('repeats the sound while a request is not accepted', async () => {
    const { device } = await renderQueue();

    await advanceTime(2 * ALERT_INTERVAL_MS);

    expect(device.alertSound.playSound).toHaveBeenCalledTimes(3);
  });

  it('stops the sound once a colleague accepts', async () => {
    const { device, server } = await renderQueue();

    await server.emit('request:updated', buildAcceptedRequest({ id: 'food' }));
    await screen.findByRole('button', { name: 'Accepted: 1' });
    await advanceTime(2 * ALERT_INTERVAL_MS);

    expect(device.alertSound.playSound).toHaveBeenCalledTimes(1);
  });

  it('stops the sound while another screen is in view', async () => {
    const { device, user } = await renderQueue();

    await user.press(getButton('Sold out'));
    await advanceTime(2 * ALERT_INTERVAL_MS);

    expect(device.alertSound.playSound).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen on only while the queue is in view', async () => {
    const { device, user } = await renderQueue();
    const releaseLock = jest.mocked(device.keepAwake.acquireLock).mock.results[0]?.value;
    expect(releaseLock).not.toHaveBeenCalled();

    await user.press(getButton('Sold out'));

    expect(releaseLock).toHaveBeenCalled();
  });
});
