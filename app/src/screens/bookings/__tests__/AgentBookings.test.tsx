import { pressButton, pressSheetButton } from '@dev/testing/buttons';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import {
  BOOKING_ID,
  buildBooking,
  buildBookingEvent,
  buildConfirmedBooking,
  buildInvoice,
  buildPaidBooking,
} from '@dev/testing/fixtures/bookings';
import { buildPage } from '@dev/testing/fixtures/pages';
import { buildProvider } from '@dev/testing/fixtures/providers';
import { getCurrentRoute, renderScreen, renderTab } from '@dev/testing/render-app';

import type { Booking } from '@/services/queries/bookings';

function buildReportedBooking(): Booking {
  const invoices = [buildInvoice({ status: 'reported' })];
  return buildBooking({ isPaymentReported: true, paymentDueAt: null, invoices });
}

async function renderBooking(booking: Booking, server = createFakeServer()) {
  server.reply('get', '/api/v1/bookings/{bookingId}', booking);
  const params = { bookingId: BOOKING_ID };
  const { user } = await renderScreen('BookingDetail', params, { role: 'agent', server });
  await screen.findByText('Booking K7M4XQ2B');
  return { user, server };
}

describe('queue', () => {
  it('lists the chosen queue', async () => {
    const server = createFakeServer();
    server.reply('get', '/api/v1/booking-queue', ({ query }) =>
      buildPage(query.queue === 'payment' ? [buildReportedBooking()] : []),
    );
    const { user } = await renderTab('Bookings', { role: 'agent', server });

    await user.press(await screen.findByRole('button', { name: /^Payment:/ }));

    expect(await screen.findByText('Emma Larsen · K7M4XQ2B')).toBeOnTheScreen();
  });

  it('refreshes its counts when a booking changes', async () => {
    const server = createFakeServer();
    await renderTab('Bookings', { role: 'agent', server });
    await screen.findByRole('button', { name: 'Refund: 0' });
    const counts = { quote: 0, payment: 0, confirm: 0, refund: 100 };
    server.reply('get', '/api/v1/booking-queue/counts', counts);

    await server.emit('booking:updated', buildBooking());

    expect(await screen.findByRole('button', { name: 'Refund: 99+' })).toBeOnTheScreen();
  });

  it('searches by invoice number', async () => {
    const server = createFakeServer();
    server.reply('get', '/api/v1/booking-queue', ({ query }) =>
      buildPage(query.reference === 'K7M4XQ2B-1' ? [buildBooking()] : []),
    );
    const { user } = await renderTab('Bookings', { role: 'agent', server });

    await user.paste(await screen.findByLabelText('Booking or invoice number'), 'K7M4XQ2B-1 ');

    expect(await screen.findByText('Airport transfer')).toBeOnTheScreen();
  });
});

it('sends a typed "275.000" as a quote of 275000', async () => {
  const booking = buildBooking({ status: 'requested', quoteIdr: null, invoices: [] });
  const { user, server } = await renderBooking(booking);
  server.reply('post', '/api/v1/bookings/{bookingId}/quote', buildBooking({ version: 3 }));

  await pressButton('Send quote');
  await user.paste(screen.getByLabelText('Total price'), '275.000');
  await pressSheetButton('Send quote');

  await screen.findByText('Awaiting payment');
  const [request] = server.getRequests('post', '/api/v1/bookings/{bookingId}/quote');
  expect(request?.body).toEqual({ quoteIdr: 275_000 });
});

it('offers confirmation after the payment is recorded', async () => {
  const { server } = await renderBooking(buildReportedBooking());
  server.reply('post', '/api/v1/invoices/{invoiceId}/receipt', buildPaidBooking());

  await pressButton('Record payment');
  await pressSheetButton('Record payment');

  expect(await screen.findByRole('button', { name: 'Confirm booking' })).toBeOnTheScreen();
});

it('offers no new price while a transfer is reported', async () => {
  await renderBooking(buildReportedBooking());

  expect(screen.queryByRole('button', { name: /Change price|Edit booking/ })).toBeNull();
});

it('rejects a transfer with a reason', async () => {
  const { user, server } = await renderBooking(buildReportedBooking());
  const path = '/api/v1/invoices/{invoiceId}/rejection';
  server.reply('post', path, buildBooking({ version: 3 }));

  await pressButton(/Reject transfer/);
  await user.paste(screen.getByLabelText('Reason'), 'Not on the statement');
  await pressSheetButton(/Reject transfer/);

  await waitFor(() =>
    expect(server.getRequests('post', path)[0]?.body).toEqual({ reason: 'Not on the statement' }),
  );
});

it("confirms with the provider's own contact and the typed plate", async () => {
  const server = createFakeServer();
  const provider = buildProvider({ kind: 'transport', name: 'Sari Trans' });
  const path = '/api/v1/bookings/{bookingId}/confirmation';
  server.reply('get', '/api/v1/providers', buildPage([provider]));
  server.reply('post', path, buildConfirmedBooking());
  const { user } = await renderBooking(buildPaidBooking(), server);

  await pressButton('Confirm booking');
  await user.press(await screen.findByRole('radio', { name: /Sari Trans/ }));
  await user.paste(screen.getByLabelText('Number plate'), 'DK 1482 KM');
  await pressSheetButton('Confirm booking');

  await screen.findByRole('button', { name: 'Mark as done' });
  expect(server.getRequests('post', path)[0]?.body).toEqual({
    providerId: provider.id,
    contactName: 'Sari Trans',
    contactPhone: provider.phone,
    plate: 'DK 1482 KM',
  });
});

it('offers verified providers before those marked as not verified', async () => {
  const server = createFakeServer();
  const providers = [
    buildProvider({ id: 'provider-1', kind: 'transport', name: 'Agung Cars', verifiedAt: null }),
    buildProvider({ id: 'provider-2', kind: 'transport', name: 'Sari Trans' }),
  ];
  server.reply('get', '/api/v1/providers', buildPage(providers));
  await renderBooking(buildPaidBooking(), server);

  await pressButton('Confirm booking');

  const [firstOption, secondOption] = await screen.findAllByRole('radio');
  expect(firstOption).toHaveTextContent(/Sari Trans.*Vetted/);
  expect(secondOption).toHaveTextContent(/Agung Cars.*Not verified/);
});

it('offers no uncertified guide', async () => {
  const server = createFakeServer();
  const guide = buildProvider({ kind: 'guide', certified: false });
  server.reply('get', '/api/v1/providers', buildPage([guide]));
  await renderBooking(buildPaidBooking({ type: 'guide' }), server);

  await pressButton('Confirm booking');

  expect(await screen.findByText(/No provider can take this booking/)).toBeOnTheScreen();
});

it('marks a confirmed booking as done', async () => {
  const { server } = await renderBooking(buildConfirmedBooking());
  const done = buildConfirmedBooking({ version: 5, status: 'done' });
  server.reply('post', '/api/v1/bookings/{bookingId}/completion', done);

  await pressButton('Mark as done');
  await pressSheetButton('Mark as done');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('shows who recorded a refund', async () => {
  const invoices = [buildInvoice({ status: 'refund_due' })];
  const booking = buildPaidBooking({ status: 'cancelled', refundDueIdr: 400_000, invoices });
  const { server } = await renderBooking(booking);
  const events = [buildBookingEvent('refunded', { amountIdr: 400_000, actorName: 'Kadek Ayu' })];
  server.reply('post', '/api/v1/invoices/{invoiceId}/refund', { ...booking, version: 6, events });

  await pressButton('Record refund');
  await pressSheetButton('Record refund');

  expect(await screen.findByText('Kadek Ayu · 400,000 IDR')).toBeOnTheScreen();
});

it('edits a booking from its saved details', async () => {
  const booking = buildBooking();
  const { server } = await renderBooking(booking);
  server.reply('put', '/api/v1/bookings/{bookingId}', booking);

  await pressButton('Edit booking');
  await pressButton('Increase Guests');
  await pressButton('Save and requote');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('BookingDetail'));
  expect(server.getRequests('put', '/api/v1/bookings/{bookingId}')[0]?.body).toMatchObject({
    partySize: 3,
    details: booking.details,
  });
});

it('creates a medical booking for an urgent thread', async () => {
  const server = createFakeServer();
  const booking = buildBooking({ type: 'medical', details: null, quoteIdr: 0, invoices: [] });
  server.reply('post', '/api/v1/medical-bookings', booking);
  const params = { threadId: 'guest-1' };
  const { user } = await renderScreen('NewMedicalBooking', params, { role: 'agent', server });

  await user.paste(await screen.findByLabelText('What is needed?'), 'Doctor visit');
  await user.press(screen.getByRole('button', { name: 'Create booking' }));

  expect(await screen.findByRole('button', { name: 'Confirm booking' })).toBeOnTheScreen();
  expect(server.getRequests('post', '/api/v1/medical-bookings')[0]?.body).toMatchObject(params);
});
