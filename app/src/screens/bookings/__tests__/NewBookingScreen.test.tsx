import { pressButton } from '@dev/testing/buttons';
import { screen, waitFor } from '@testing-library/react-native';

import { pickInstant } from '@dev/testing/date-time-picker';
import { createFakeServer } from '@dev/testing/fake-server';
import { AIRPORT_ESTIMATE, buildBooking } from '@dev/testing/fixtures/bookings';
import { buildPlace } from '@dev/testing/fixtures/explore';
import { buildPage } from '@dev/testing/fixtures/pages';
import { buildGuestStay, seedGuestStays } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';

import type { BookingPreset } from '@/forms/booking/booking.defaults';
import { addPlainDays, toInstant, toPlainDate } from '@/utils/dates';

async function renderForm(preset: BookingPreset, server = createFakeServer()) {
  server.reply('post', '/api/v1/bookings', buildBooking());
  const { user } = await renderScreen('NewBooking', preset, { server });
  await screen.findByText('Free to cancel until your booking is confirmed.');

  async function pickTime(time: string) {
    await pressButton(/^Pickup time/);
    pickInstant(toInstant(toPlainDate(Date.now()), time));
  }
  const getSentBodies = () =>
    server.getRequests('post', '/api/v1/bookings').map(({ body }) => body);
  return { user, server, pickTime, getSentBodies };
}

describe('airport transfer', () => {
  it('shows distance, duration and price before a time is chosen', async () => {
    await renderForm({ type: 'transfer' });

    expect(await screen.findByText('38 km')).toBeOnTheScreen();
    expect(screen.getByText('60–90 min')).toBeOnTheScreen();
    expect(await screen.findByText('400,000 IDR')).toBeOnTheScreen();
  });

  it('books the check-out day at the shown price and opens the booking', async () => {
    const { pickTime, getSentBodies } = await renderForm({ type: 'transfer' });
    await pickTime('12:30');
    await screen.findByText('400,000 IDR');

    await pressButton('Book transfer');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('BookingDetail'));
    expect(getSentBodies()).toMatchObject([
      {
        startAt: toInstant(buildGuestStay().checkOut, '12:30').toISOString(),
        expectedQuoteIdr: 400_000,
        details: { pickup: { kind: 'property' }, dropOff: { kind: 'airport' } },
      },
    ]);
  });

  it('starts at the airport before check-in', async () => {
    const server = createFakeServer();
    const checkIn = addPlainDays(toPlainDate(Date.now()), 2);
    seedGuestStays(server, [buildGuestStay({ status: 'pending', checkIn })]);

    await renderForm({ type: 'transfer' }, server);

    expect(screen.getByRole('button', { name: /^Pickup: Ngurah Rai/ })).toBeOnTheScreen();
  });

  it('swaps pickup and drop-off', async () => {
    await renderForm({ type: 'transfer' });

    await pressButton('Swap pickup and drop-off');

    expect(screen.getByRole('button', { name: /^Drop-off: Villa Kemuning/ })).toBeOnTheScreen();
  });

  it('asks for the pickup time', async () => {
    const { getSentBodies } = await renderForm({ type: 'transfer' });

    await pressButton('Book transfer');

    expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  it('shows why the server refuses the plan', async () => {
    const server = createFakeServer();
    const message = 'No travel is possible because of Nyepi.';
    server.refuse('post', '/api/v1/booking-quotes', {
      status: 422,
      message,
      fields: [{ field: 'startAt', message }],
    });

    await renderForm({ type: 'transfer' }, server);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('disables booking while the plan is refused', async () => {
    const server = createFakeServer();
    const message = 'No travel is possible because of Nyepi.';
    server.refuse('post', '/api/v1/booking-quotes', {
      status: 422,
      message,
      fields: [{ field: 'startAt', message }],
    });

    await renderForm({ type: 'transfer' }, server);

    await screen.findByText(message);
    expect(screen.getByRole('button', { name: 'Book transfer' })).toBeDisabled();
  });

  it.each(['offline', 'loginPage'] as const)(
    'says "Connection required" and keeps the form when the network is %s',
    async (network) => {
      const { user, server, pickTime } = await renderForm({ type: 'transfer' });
      await pickTime('12:30');
      await user.paste(screen.getByLabelText('Flight number'), 'NV 482');
      await server.setNetwork(network);

      await pressButton('Book transfer');

      expect(await screen.findAllByText(/^Connection required\. Check/)).not.toHaveLength(0);
      expect(screen.getByLabelText('Flight number')).toHaveDisplayValue('NV 482');
    },
  );

  it('retries with the same client id', async () => {
    const { server, pickTime, getSentBodies } = await renderForm({ type: 'transfer' });
    await pickTime('12:30');
    server.refuse('post', '/api/v1/bookings', { status: 503, message: 'Tamiu is busy.' });

    await pressButton('Book transfer');
    await screen.findByText('Tamiu is busy.');
    await pressButton('Book transfer');

    await waitFor(() => expect(getSentBodies()).toHaveLength(2));
    expect(getSentBodies()[1]).toEqual(getSentBodies()[0]);
  });
});

describe('route', () => {
  it('becomes a private ride when a place replaces the airport', async () => {
    const server = createFakeServer();
    server.reply('get', '/api/v1/places', buildPage([buildPlace({ name: 'Tirta Empul' })]));
    const { user } = await renderForm({ type: 'transfer' }, server);

    await pressButton(/^Drop-off/);
    await user.paste(screen.getByLabelText('Search places'), 'tirta');
    await pressButton(/Tirta Empul/);

    expect(screen.getByText('Private ride')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Flight number')).toBeNull();
  });

  it('takes a map pin', async () => {
    await renderForm({ type: 'transfer' });

    await pressButton(/^Pickup:/);
    await pressButton('Pick on the map');
    await pressButton('Use this point');

    expect(screen.getByRole('button', { name: /^Pickup: Map pin/ })).toBeOnTheScreen();
  });

  it('says when it needs a boat', async () => {
    const server = createFakeServer();
    const estimate = { ...AIRPORT_ESTIMATE, needsBoat: true };
    server.reply('post', '/api/v1/transfer-estimates', estimate);
    server.reply('post', '/api/v1/booking-quotes', { quoteIdr: null, productName: null, estimate });

    await renderForm({ type: 'transfer' }, server);

    expect(await screen.findByText(/needs a boat/)).toBeOnTheScreen();
  });

  it('offers a quote when the route has no price', async () => {
    const server = createFakeServer();
    const estimate = { ...AIRPORT_ESTIMATE, needsBoat: true };
    server.reply('post', '/api/v1/transfer-estimates', estimate);
    server.reply('post', '/api/v1/booking-quotes', { quoteIdr: null, productName: null, estimate });

    await renderForm({ type: 'transfer' }, server);

    expect(await screen.findByRole('button', { name: 'Get a quote' })).toBeOnTheScreen();
  });
});

describe('products', () => {
  it('books a rental for the chosen days', async () => {
    const { user, getSentBodies } = await renderForm({ type: 'vehicle' });
    await user.press(await screen.findByRole('radio', { name: /Scooter/ }));
    await pressButton('Increase Days');

    await pressButton('Book vehicle');

    await waitFor(() =>
      expect(getSentBodies()).toMatchObject([{ details: { tariffId: 'tariff-1', dayCount: 2 } }]),
    );
  });

  it('books a guide in the chosen language, to meet at the chosen point', async () => {
    const preset = { type: 'guide', note: 'For Galungan' } as const;
    const { user, getSentBodies } = await renderForm(preset);
    await user.press(await screen.findByRole('radio', { name: /Something else/ }));
    await pressButton(/^Language/);
    await user.press(screen.getByRole('radio', { name: 'Japanese' }));
    await pressButton(/^Meeting point/);
    await pressButton(/Ngurah Rai/);

    await pressButton('Book guide');

    const details = { tariffId: null, language: 'ja', pickup: { kind: 'airport' } };
    await waitFor(() => expect(getSentBodies()).toMatchObject([{ note: preset.note, details }]));
  });

  it('needs a description of a product that has no tariff', async () => {
    const { user } = await renderForm({ type: 'ticket' });
    await user.press(await screen.findByRole('radio', { name: /Something else/ }));

    await pressButton('Book tickets');

    expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  });
});
