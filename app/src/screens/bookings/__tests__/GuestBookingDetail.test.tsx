import { pressButton, pressSheetButton } from '@dev/testing/buttons';
import { advanceTime } from '@dev/testing/timers';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import {
  BOOKING_ID,
  buildBooking,
  buildBookingEvent,
  buildConfirmedBooking,
  buildInvoice,
  buildPaidBooking,
  PAYMENT_PATH,
} from '@dev/testing/fixtures/bookings';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';

import type { Booking } from '@/services/queries/bookings';

async function renderBooking(booking: Booking) {
  const server = createFakeServer();
  server.reply('get', '/api/v1/bookings/{bookingId}', booking);
  server.reply('post', '/api/v1/bookings/{bookingId}/payment', {
    invoiceId: 'invoice-1',
    path: PAYMENT_PATH,
    booking,
  });
  const app = await renderScreen('BookingDetail', { bookingId: BOOKING_ID }, { server });
  await screen.findByText('Booking K7M4XQ2B');
  return app;
}

it('shows the provider once the confirmation arrives', async () => {
  const { server } = await renderBooking(buildPaidBooking());

  await server.emit('booking:updated', buildConfirmedBooking());

  expect(await screen.findByText('DK 1482 KM')).toBeOnTheScreen();
});

it('hides Cancel once the confirmation arrives', async () => {
  const { server } = await renderBooking(buildPaidBooking());

  await server.emit('booking:updated', buildConfirmedBooking());

  await screen.findByText('DK 1482 KM');
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});

it('ignores an event that is older than the shown booking', async () => {
  const { server } = await renderBooking(buildConfirmedBooking());

  await server.emit('booking:updated', buildBooking());
  await advanceTime();

  expect(screen.getByText('DK 1482 KM')).toBeOnTheScreen();
});

it('calls the driver', async () => {
  const { device } = await renderBooking(buildConfirmedBooking());

  await pressButton(/Ketut Sudana/);

  expect(device.links.callPhoneNumber).toHaveBeenCalledWith('+623615550210');
});

it('shows a cached invoice as expired after its deadline', async () => {
  await renderBooking(buildBooking({ paymentDueAt: new Date(Date.now() - 60_000).toISOString() }));

  expect(screen.getByText('Invoice expired')).toBeOnTheScreen();
});

it('shows the refund after a paid booking is cancelled', async () => {
  const { server } = await renderBooking(buildPaidBooking());
  server.reply(
    'post',
    '/api/v1/bookings/{bookingId}/cancellation',
    buildPaidBooking({ version: 5, status: 'cancelled', refundDueIdr: 400_000 }),
  );

  await pressButton('Cancel booking');
  await pressSheetButton('Cancel booking');

  expect(await screen.findByText(/We owe you 400,000 IDR/)).toBeOnTheScreen();
});

describe('when an agent confirms before the cancellation arrives', () => {
  async function cancelTooLate() {
    const { server } = await renderBooking(buildPaidBooking());
    server.reply('get', '/api/v1/bookings/{bookingId}', buildConfirmedBooking());
    server.refuse('post', '/api/v1/bookings/{bookingId}/cancellation', {
      status: 409,
      code: 'booking_confirmed',
      message: 'This booking is already confirmed.',
    });
    await pressButton('Cancel booking');
    await pressSheetButton('Cancel booking');
    await advanceTime();
  }

  it('shows the confirmed booking', async () => {
    await cancelTooLate();

    expect(await screen.findByText('DK 1482 KM')).toBeOnTheScreen();
  });

  it('shows the refusal after its sheet has closed', async () => {
    await cancelTooLate();

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull(),
    );
    expect(screen.getByText('This booking is already confirmed.')).toBeOnTheScreen();
  });
});

it("shows the agent's reason for a cancellation", async () => {
  const events = [buildBookingEvent('cancelled', { reason: 'The road is flooded.' })];

  await renderBooking(buildPaidBooking({ status: 'cancelled', events }));

  expect(screen.getByText('The road is flooded.')).toBeOnTheScreen();
});

it('offers a rating when the booking is done', async () => {
  const rateableUntil = new Date(Date.now() + 60_000).toISOString();
  const booking = buildConfirmedBooking({ status: 'done', rateableUntil });
  await renderBooking(booking);

  await pressButton('Rate this service');

  expect(getCurrentRoute()).toMatchObject({
    name: 'RateService',
    params: { bookingId: BOOKING_ID },
  });
});

it('opens the support chat', async () => {
  await renderBooking(buildBooking());

  await pressButton(/Chat with support/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ChatThread', params: { threadId: 'guest-1' } });
});

describe('payment', () => {
  it('says "Connection required" offline', async () => {
    const { server } = await renderBooking(buildBooking());
    await server.setNetwork('offline');

    await pressButton('Pay now');

    expect(await screen.findByText(/^Connection required/)).toBeOnTheScreen();
  });

  it("opens the page on our server in the app's language", async () => {
    await renderBooking(buildBooking());

    await pressButton('Pay now');

    expect((await screen.findByTestId('web-view')).props.accessibilityValue.text).toMatch(
      /^https?:\/\/[^/]+\/pay\/token\?lang=en$/,
    );
  });

  it('shows the result after the page has loaded, without a socket event', async () => {
    const { server } = await renderBooking(buildBooking());
    await pressButton('Pay now');
    const webView = await screen.findByTestId('web-view');
    server.reply('get', '/api/v1/bookings/{bookingId}', buildPaidBooking());

    fireEvent(webView, 'load');

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });

  it('opens a new invoice after a failed payment', async () => {
    const { server } = await renderBooking(buildBooking());
    await pressButton('Pay now');
    const failed = buildInvoice({ status: 'failed' });
    await server.emit(
      'booking:updated',
      buildBooking({ version: 3, paymentStatus: 'failed', invoices: [failed] }),
    );
    server.reply('post', '/api/v1/bookings/{bookingId}/payment', {
      invoiceId: 'invoice-2',
      path: '/pay/second',
      booking: buildBooking({ version: 4, invoices: [failed, buildInvoice({ id: 'invoice-2' })] }),
    });

    await pressButton('Pay with a new invoice');

    const webView = await screen.findByTestId('web-view');
    expect(webView.props.accessibilityValue.text).toContain('/pay/second');
  });

  it('loads the page again after an error', async () => {
    await renderBooking(buildBooking());
    await pressButton('Pay now');
    fireEvent(await screen.findByTestId('web-view'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });
});
