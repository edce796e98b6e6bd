import { findButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { buildGuestStay, seedGuestStays } from '@dev/testing/fixtures/stays';
import { renderApp, renderScreen } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildRequestLine } from '@/utils/catalog';
import { NASI_GORENG } from '@dev/testing/fixtures/catalog';

function createJoinServer() {
  const server = createFakeServer();
  const stay = buildGuestStay();
  seedGuestStays(server, []);
  server.reply('post', '/api/v1/stays/lookup', stay);
  server.reply('post', '/api/v1/stays/join', () => {
    seedGuestStays(server, [stay]);
    return stay;
  });
  return server;
}

async function submitCode(code: string, server = createJoinServer()) {
  const app = await renderApp({ server });
  await app.user.paste(await screen.findByLabelText('Stay code'), code);
  await app.user.press(await findButton('Find my stay'));
  return app;
}

describe('Join Stay', () => {
  it('keeps Account within reach of a guest without a stay', async () => {
    await renderApp({ server: createJoinServer() });
    expect(await screen.findByText('Join your stay')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /Account/ })).toBeOnTheScreen();
  });

  it('shows the stay without joining it', async () => {
    const { server } = await submitCode('k7m 4xq');
    expect(await screen.findByText('Villa Kemuning')).toBeOnTheScreen();
    expect(server.getRequests('post', '/api/v1/stays/join')).toEqual([]);
  });

  it('opens Home after the confirmation', async () => {
    const { user } = await submitCode('K7M4XQ');
    await user.press(await findButton('Join this stay'));
    expect(await screen.findByRole('heading', { name: 'Villa Kemuning' })).toBeOnTheScreen();
  });

  it('shows the refusal and keeps the typed code', async () => {
    const server = createJoinServer();
    server.refuse('post', '/api/v1/stays/lookup', {
      status: 404,
      code: 'invalid_stay_code',
      message: 'Code not valid for an active stay',
    });
    await submitCode('K7M4XQ', server);
    expect(await screen.findByText('Code not valid for an active stay')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('K7M4XQ')).toBeOnTheScreen();
  });

  it('spends no attempt on an incomplete code', async () => {
    const { server } = await submitCode('K7M');
    expect(screen.getByText('Enter all 6 characters')).toBeOnTheScreen();
    expect(server.getRequests('post', '/api/v1/stays/lookup')).toEqual([]);
  });

  it.each([
    ['https://tamiu.example.com/join/K7M4XQ', 'Is this your stay?'],
    ['WIFI:S:Kemuning;;', 'This QR code is not a Tamiu stay code.'],
  ])('answers the scanned text %j with %j', async (scannedText, expectedText) => {
    const { user } = await renderApp({ server: createJoinServer() });
    await user.press(await findButton('Scan QR code'));
    fireEvent(await screen.findByTestId('qr-scanner'), 'scan', scannedText);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('looks up the code of a link at once', async () => {
    await renderScreen('JoinStay', { code: 'K7M4XQ' }, { server: createJoinServer() });
    expect(await screen.findByText('Is this your stay?')).toBeOnTheScreen();
  });
});

describe('Stay guide', () => {
  it('copies the Wi-Fi password', async () => {
    const { user, device } = await renderScreen('StayGuide', undefined);
    await user.press(await findButton('Copy the Wi-Fi password'));
    expect(device.links.copyText).toHaveBeenCalledWith('frangipani');
  });

  it('shows the number when the device cannot call', async () => {
    const { user, device } = await renderScreen('StayGuide', undefined);
    jest.mocked(device.links.callPhoneNumber).mockResolvedValue(false);
    await user.press(await findButton('Call Villa Kemuning'));
    expect(await screen.findByText(/Dial \+62 361 000000/)).toBeOnTheScreen();
  });

  it('offers to join when the guest has no stay', async () => {
    await renderScreen('StayGuide', undefined, { server: createJoinServer() });
    expect(await screen.findByText('No stay yet')).toBeOnTheScreen();
  });
});

describe('Family and friends', () => {
  function createFamilyServer(firstGuestId: string) {
    const server = createFakeServer();
    const members = [
      { userId: 'guest-1', name: 'Emma Larsen' },
      { userId: 'guest-2', name: 'Jonas Larsen' },
    ].map((member) => ({ ...member, isFirstGuest: member.userId === firstGuestId }));
    seedGuestStays(server, [buildGuestStay({ members })]);
    server.reply('delete', '/api/v1/stays/{stayId}/members/{userId}', () => {
      const stay = buildGuestStay({ code: 'N3W2QD' });
      seedGuestStays(server, [stay]);
      return stay;
    });
    return server;
  }

  it('shows the new code after the first guest removes a member', async () => {
    const { user } = await renderScreen('StayMembers', undefined, {
      server: createFamilyServer('guest-1'),
    });
    await user.press(await findButton('Remove Jonas Larsen'));
    await user.press(await findButton('Remove'));
    expect(await screen.findByText('N3W2QD')).toBeOnTheScreen();
    expect(screen.queryByText('Jonas Larsen')).toBeNull();
  });

  it('offers no removal to another member', async () => {
    await renderScreen('StayMembers', undefined, { server: createFamilyServer('guest-2') });
    await screen.findByText('Jonas Larsen');
    expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
  });

  it('shares the join link', async () => {
    const { user, device } = await renderScreen('StayMembers', undefined);
    await user.press(await findButton('Share invitation'));
    expect(device.links.shareText).toHaveBeenCalledWith(expect.stringContaining('/join/K7M4XQ'));
  });
});

it('shows charged and open amounts on the statement', async () => {
  const server = createFakeServer();
  server.reply('get', '/api/v1/stays/{stayId}/statement', {
    entries: [
      {
        requestId: 'request-1',
        category: 'food',
        items: [buildRequestLine(NASI_GORENG, 2)],
        totalIdr: 90_000,
        completedAt: '2027-01-10T11:00:00Z',
      },
    ],
    totalIdr: 90_000,
    openRequestCount: 1,
    openTotalIdr: 30_000,
  });
  await renderScreen('Statement', undefined, { server });
  expect(await screen.findByText('2 × Nasi Goreng')).toBeOnTheScreen();
  expect(screen.getByText(/30,000 IDR more/)).toBeOnTheScreen();
});
