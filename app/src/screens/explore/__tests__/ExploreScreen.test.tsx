import { getButton } from '@dev/testing/buttons';
import { createFakeDevice } from '@dev/testing/fake-device';
import { createFakeServer } from '@dev/testing/fake-server';
import { buildPlace } from '@dev/testing/fixtures/explore';
import { buildPage } from '@dev/testing/fixtures/pages';
import { seedGuestStays } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderTab, restartApp } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';

import type { Coordinates, PermissionStatus } from '@/services/device/types';

const KUTA = { lat: -8.7185, lng: 115.1686 };
const PLACES = [
  buildPlace({ id: 'kuta', name: 'Kuta Beach', category: 'beach', area: 'Kuta', location: KUTA }),
  buildPlace({ id: 'fall', name: 'Tegenungan Waterfall' }),
  buildPlace({ id: 'pool', name: "Angel's Billabong", location: { lat: -8.7335, lng: 115.449 } }),
  buildPlace({ id: 'arch', name: 'Broken Beach', location: { lat: -8.7328, lng: 115.4508 } }),
];
const ORDER_FROM_VILLA = [
  'Tegenungan Waterfall',
  'Kuta Beach',
  "Angel's Billabong",
  'Broken Beach',
];

interface PhoneState {
  permission?: PermissionStatus;
  position?: Coordinates | null;
}

async function renderExplore({ permission = 'granted', position = KUTA }: PhoneState = {}) {
  const server = createFakeServer();
  server.reply('get', '/api/v1/places', buildPage(PLACES));
  const device = createFakeDevice();
  jest.mocked(device.location.getPermission).mockResolvedValue(permission);
  jest.mocked(device.location.requestPermission).mockResolvedValue(permission);
  jest.mocked(device.location.getPosition).mockResolvedValue(position);
  const app = await renderTab('Explore', { server, device });
  await screen.findByText('Near your villa');
  await screen.findAllByTestId('place-row');
  return app;
}

function getRowLabels(): string[] {
  return screen.queryAllByTestId('place-row').map((row) => row.props.accessibilityLabel);
}

function getListedNames(): (string | undefined)[] {
  return getRowLabels().map((label) => label.split(',')[0]);
}

it('lists places by their distance from the property', async () => {
  await renderExplore();

  expect(getListedNames()).toEqual(ORDER_FROM_VILLA);
  expect(getButton(/^Tegenungan Waterfall, .*, 8\.2 km$/)).toBeOnTheScreen();
});

it('does not ask for the location on opening', async () => {
  const { device } = await renderExplore({ permission: 'undetermined' });

  expect(device.location.requestPermission).not.toHaveBeenCalled();
  expect(device.location.getPosition).not.toHaveBeenCalled();
});

it('says on opening that denied location access leaves the property as the origin', async () => {
  await renderExplore({ permission: 'denied' });

  expect(
    screen.getByText('Location access is off, so places are sorted from Villa Kemuning.'),
  ).toBeOnTheScreen();
});

it('offers the settings when the permission is blocked', async () => {
  const { user, device } = await renderExplore({ permission: 'blocked' });

  await user.press(getButton('Settings'));

  expect(device.links.openAppSettings).toHaveBeenCalled();
});

it('measures from the phone after Near me', async () => {
  const { user } = await renderExplore();

  await user.press(getButton('Near me'));

  expect(await screen.findByRole('button', { name: /^Kuta Beach, .*, 0 m$/ })).toBeOnTheScreen();
});

it('returns to the property after Near me', async () => {
  const { user } = await renderExplore();
  await user.press(getButton('Near me'));

  await user.press(await screen.findByRole('button', { name: 'Back to your villa' }));

  expect(await screen.findByText('Near your villa')).toBeOnTheScreen();
});

it.each<[PhoneState, string]>([
  [{ permission: 'undetermined' }, 'Location access is off'],
  [{ position: null }, 'Your location was not found'],
  [{ position: { lat: -6.2, lng: 106.8 } }, 'You are not on Bali'],
])('keeps the property and says why when the phone reports %j', async (phoneState, reason) => {
  const { user } = await renderExplore(phoneState);

  await user.press(getButton('Near me'));

  await screen.findByText(`${reason}, so places are sorted from Villa Kemuning.`);
  expect(getListedNames()).toEqual(ORDER_FROM_VILLA);
});

it('filters by category', async () => {
  const { user } = await renderExplore();

  await user.press(getButton('Beaches'));

  await waitFor(() => expect(getListedNames()).toEqual(['Kuta Beach']));
});

it('finds a name without its case and apostrophe', async () => {
  const { user } = await renderExplore();
  await user.press(getButton('Search places'));

  await user.paste(screen.getByLabelText('Search places'), ' ANGELS billa');

  await waitFor(() => expect(getListedNames()).toEqual(["Angel's Billabong"]));
});

it('offers all places again when nothing matches', async () => {
  const { user } = await renderExplore();
  await user.press(getButton('Eateries'));

  await user.press(await screen.findByRole('button', { name: 'Show all places' }));

  await waitFor(() => expect(getListedNames()).toHaveLength(PLACES.length));
});

it('selects the row of the pin that is tapped', async () => {
  const { user } = await renderExplore();

  await user.press(getButton('Map pin: Kuta Beach'));

  expect(getButton(/^Kuta Beach/)).toBeSelected();
});

it('opens a place on the second tap of its pin', async () => {
  const { user } = await renderExplore();
  await user.press(getButton('Map pin: Kuta Beach'));

  await user.press(getButton('Map pin: Kuta Beach'));

  expect(getCurrentRoute()).toMatchObject({ name: 'PlaceDetail', params: { placeId: 'kuta' } });
});

it('splits a cluster by zooming into it', async () => {
  const { user } = await renderExplore();

  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    await user.press(getButton('2 places. Zoom in'));
  }

  expect(getButton('Map pin: Broken Beach')).toBeOnTheScreen();
});

it('returns to the overview after a zoom', async () => {
  const { user } = await renderExplore();
  await user.press(getButton('2 places. Zoom in'));

  await user.press(getButton('Back to your villa'));

  expect(getButton('Map pin: Kuta Beach')).toBeOnTheScreen();
});

it('measures from Denpasar for a guest without a stay', async () => {
  const server = createFakeServer();
  seedGuestStays(server, []);

  await renderTab('Explore', { server });

  expect(await screen.findByText('Near Denpasar')).toBeOnTheScreen();
});

it('lists the cached places after an offline restart', async () => {
  const app = await renderExplore();
  await app.server.setNetwork('offline');

  const { user } = await restartApp(app);
  await user.press(screen.getByRole('tab', { name: 'Explore' }));

  await waitFor(() => expect(getListedNames()).toEqual(ORDER_FROM_VILLA));
});
