import { createFakeServer } from '@dev/testing/fake-server';
import {
  buildSupportThread,
  listSentMessages,
  seedThread,
  SUPPORT_THREAD_ID,
} from '@dev/testing/fixtures/chat';
import { buildPage } from '@dev/testing/fixtures/pages';
import { buildGuestStay, seedGuestStays } from '@dev/testing/fixtures/stays';
import { renderApp, renderScreen, restartApp, type RenderedApp } from '@dev/testing/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/services/session';

const PHONE_POSITION = { lat: -8.6558, lng: 115.132 };

async function openEmergencyHelp(stays = [buildGuestStay()]) {
  const server = createFakeServer();
  seedGuestStays(server, stays);
  seedThread(server, buildSupportThread());
  const app = await renderScreen('EmergencyHelp', undefined, { server });
  jest.mocked(app.device.location.getPosition).mockResolvedValue(PHONE_POSITION);
  await screen.findByText('Taman Asih Clinic');
  return app;
}

function shareLocation({ user }: RenderedApp) {
  return user.press(screen.getByRole('button', { name: 'Share my location with support' }));
}

async function sendMessage({ user }: RenderedApp, text: string) {
  await user.paste(await screen.findByLabelText('Message support'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

it('dials each emergency number with one tap', async () => {
  const { user, device } = await openEmergencyHelp();
  const numbers = ['112', '119', '118', '110', '113', '115'];

  for (const number of numbers) {
    await user.press(screen.getByRole('button', { name: new RegExp(`Call ${number}`) }));
  }

  expect(jest.mocked(device.links.callPhoneNumber).mock.calls.flat()).toEqual(numbers);
});

it('shows the number on a device that cannot call', async () => {
  const { user, device } = await openEmergencyHelp();
  jest.mocked(device.links.callPhoneNumber).mockResolvedValue(false);

  await user.press(screen.getByRole('button', { name: 'Call Taman Asih Clinic' }));

  expect(await screen.findByText(/Dial \+62 361 5550200/)).toBeOnTheScreen();
});

it("passes a clinic's name and street to the maps app", async () => {
  const { user, device } = await openEmergencyHelp();

  await user.press(screen.getByText('Jalan Taman Asih 4, Ubud'));

  expect(device.links.openDirections).toHaveBeenCalledWith(
    'Taman Asih Clinic, Jalan Taman Asih 4, Ubud',
  );
});

it("shows the property's address and coordinates without asking for location", async () => {
  const { device } = await openEmergencyHelp();

  expect(screen.getByText(/Jalan Kemuning Sari 8.*-8.5069.*property location/s)).toBeOnTheScreen();
  expect(device.location.requestPermission).not.toHaveBeenCalled();
});

it("shares the phone's location as an urgent message", async () => {
  const app = await openEmergencyHelp();

  await shareLocation(app);

  expect(await screen.findByText(/Support has your phone’s location/)).toBeOnTheScreen();
  expect(listSentMessages(app.server)).toMatchObject([
    { threadId: SUPPORT_THREAD_ID, urgent: true, location: { ...PHONE_POSITION, source: 'phone' } },
  ]);
});

it("shares the property's location, and says so, when permission is denied", async () => {
  const app = await openEmergencyHelp();
  jest.mocked(app.device.location.requestPermission).mockResolvedValue('denied');

  await shareLocation(app);

  expect(await screen.findByText(/Support has the property’s location/)).toBeOnTheScreen();
  expect(listSentMessages(app.server)[0]?.location?.source).toBe('property');
});

it("offers the phone's settings when location permission is denied", async () => {
  const app = await openEmergencyHelp();
  jest.mocked(app.device.location.requestPermission).mockResolvedValue('denied');
  await shareLocation(app);

  await app.user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(app.device.links.openAppSettings).toHaveBeenCalled();
});

it('shares nothing without a position once the stay has ended', async () => {
  const endedAt = new Date(Date.now() - 60_000).toISOString();
  const app = await openEmergencyHelp([buildGuestStay({ status: 'ended', endedAt })]);
  jest.mocked(app.device.location.getPosition).mockResolvedValue(null);

  await shareLocation(app);

  expect(await screen.findByText(/could not find its location/)).toBeOnTheScreen();
  expect(listSentMessages(app.server)).toEqual([]);
});

it.each(['offline', 'loginPage'] as const)(
  'says "Not delivered, call now" when the network is %s',
  async (networkState) => {
    const app = await openEmergencyHelp();
    await app.server.setNetwork(networkState);

    await shareLocation(app);

    expect(await screen.findByText('Not delivered, call now')).toBeOnTheScreen();
  },
);

it('flags a message in the urgent chat as urgent', async () => {
  const app = await openEmergencyHelp();
  await app.user.press(screen.getByText('Urgent chat with support'));

  await sendMessage(app, 'My son has a fever');

  await waitFor(() => expect(listSentMessages(app.server)[0]?.urgent).toBe(true));
});

it('raises no new alert for a message after the agent closed the urgent chat', async () => {
  const app = await openEmergencyHelp();
  seedThread(app.server, buildSupportThread({ urgent: true }));
  await app.user.press(screen.getByText('Urgent chat with support'));
  await screen.findByText('Every agent has been alerted.');
  seedThread(app.server, buildSupportThread({ isClosed: true }));
  await app.server.emit('thread:updated', { threadId: SUPPORT_THREAD_ID });
  await screen.findByText('How can we help?');

  await sendMessage(app, 'Thank you');

  await waitFor(() => expect(listSentMessages(app.server)[0]?.urgent).toBe(false));
});

it('lists the clinics offline after sign-out and a restart', async () => {
  const app = await openEmergencyHelp();
  await act(async () => signOut());
  await app.server.setNetwork('offline');

  const { user } = await restartApp(app);
  await user.press(await screen.findByRole('button', { name: 'Emergency' }));

  expect(await screen.findByText('Taman Asih Clinic')).toBeOnTheScreen();
});

it("shows a signed-out user the phone's coordinates", async () => {
  const { user } = await renderApp({ role: null });
  await user.press(await screen.findByRole('button', { name: 'Emergency' }));

  await user.press(await screen.findByRole('button', { name: 'Show my coordinates' }));

  expect(await screen.findByText(/-8.5069.*phone location/)).toBeOnTheScreen();
});

it('claims no vetting while no clinic is verified', async () => {
  const server = createFakeServer();
  server.reply('get', '/api/v1/medical-providers', buildPage([]));

  await renderScreen('EmergencyHelp', undefined, { server });

  expect(await screen.findByText(/No clinic has been vetted yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Vetted by Tamiu')).not.toBeOnTheScreen();
});
