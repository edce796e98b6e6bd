import { findButton, pressButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import {
  buildAcceptedRequest,
  buildCompletedRequest,
  buildServiceRequest,
  getTimestamp,
  REQUEST_ID,
  seedStayRequests,
} from '@dev/testing/fixtures/service-requests';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderApp, renderScreen, renderTab } from '@dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';

import type { ServiceRequest } from '@/services/queries/service-requests';

const TRANSITION_PATH = '/api/v1/service-requests/{requestId}/transitions';
const RATING = {
  id: 'rating-1',
  requestId: REQUEST_ID,
  bookingId: null,
  stars: 4,
  comment: '',
  tags: [],
  createdAt: getTimestamp(),
};

function createServer(...requests: ServiceRequest[]) {
  const server = createFakeServer();
  seedStayRequests(server, requests);
  server.reply('post', '/api/v1/ratings', RATING);
  return server;
}

describe('Request Detail', () => {
  function renderDetail(request: ServiceRequest) {
    return renderScreen(
      'RequestDetail',
      { requestId: REQUEST_ID },
      { server: createServer(request) },
    );
  }

  it('hides Cancel once the request is accepted', async () => {
    const { server } = await renderDetail(buildServiceRequest());
    await findButton('Cancel request');
    await server.emit('request:updated', buildAcceptedRequest());
    await screen.findByText('Accepted by Wayan');
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });

  it('cancels after a confirmation', async () => {
    const { user, server } = await renderDetail(buildServiceRequest());
    server.reply(
      'post',
      TRANSITION_PATH,
      buildServiceRequest({ version: 2, status: 'cancelled', closedAt: getTimestamp() }),
    );
    await user.press(await findButton('Cancel request'));
    await user.press(await findButton('Yes, cancel it'));
    expect(await screen.findByRole('heading', { name: 'Request cancelled' })).toBeOnTheScreen();
  });

  it('shows the current state when staff accepted first', async () => {
    const { user, server } = await renderDetail(buildServiceRequest());
    server.refuse('post', TRANSITION_PATH, {
      status: 409,
      code: 'status_conflict',
      message: 'This request has already been accepted.',
      current: buildAcceptedRequest(),
    });
    await user.press(await findButton('Cancel request'));
    await user.press(await findButton('Yes, cancel it'));
    expect(await screen.findByText('Accepted by Wayan')).toBeOnTheScreen();
  });

  it('shows why a request was rejected', async () => {
    await renderDetail(
      buildServiceRequest({
        status: 'rejected',
        closedAt: getTimestamp(),
        rejectReason: { en: 'The kitchen is closed', id: 'Dapur tutup' },
      }),
    );
    expect(await screen.findByText('The kitchen is closed')).toBeOnTheScreen();
  });

  it('offers no rating after its deadline', async () => {
    await renderDetail(buildCompletedRequest({ rateableUntil: getTimestamp(-1) }));
    await findButton('Order again');
    expect(screen.queryByRole('button', { name: 'Rate' })).toBeNull();
  });

  it('opens from a notification', async () => {
    const { device } = await renderApp({ server: createServer(buildAcceptedRequest()) });
    await act(async () =>
      device.tapNotification({
        kind: 'request_status_changed',
        requestId: REQUEST_ID,
        stayId: STAY_ID,
      }),
    );
    expect(await screen.findByText('Accepted by Wayan')).toBeOnTheScreen();
  });
});

describe('My Requests', () => {
  it('has an empty state', async () => {
    await renderTab('Requests');
    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  it('groups requests by status, open ones first', async () => {
    await renderTab('Requests', {
      server: createServer(buildCompletedRequest(), buildAcceptedRequest({ id: 'request-2' })),
    });
    const headings = await screen.findAllByRole('heading', { name: /^(Accepted|Completed)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['Accepted', 'Completed']);
  });

  it('lists an order that is waiting for a connection', async () => {
    const { user, server } = await renderTab('Requests');
    await screen.findByText('No requests yet');
    await server.setNetwork('offline');
    await user.press(await findButton('Fresh towels'));
    expect(await screen.findByRole('heading', { name: 'Not sent yet' })).toBeOnTheScreen();
  });

  it('lists an order once when only its reply was lost', async () => {
    const { server } = await renderTab('Requests');
    server.reply('post', '/api/v1/service-requests', () => new Promise(() => {}));
    await pressButton('Fresh towels');
    await screen.findByRole('heading', { name: 'Not sent yet' });
    const { clientId } = server.getRequests('post', '/api/v1/service-requests')[0]!.body;

    seedStayRequests(server, [buildAcceptedRequest({ clientId })]);
    await server.disconnectSockets();

    await screen.findByRole('heading', { name: 'Accepted' });
    expect(screen.queryByRole('heading', { name: 'Not sent yet' })).toBeNull();
  });

  it('opens a listed request offline', async () => {
    const { user, server } = await renderTab('Requests', {
      server: createServer(buildAcceptedRequest()),
    });
    const card = await findButton(/2 × Nasi Goreng/);
    await server.setNetwork('offline');
    await user.press(card);
    expect(await screen.findByText('Accepted by Wayan')).toBeOnTheScreen();
  });

  it('reviews the same items on Order again', async () => {
    const { user } = await renderTab('Requests', { server: createServer(buildCompletedRequest()) });
    await user.press(await findButton('Order again'));
    expect(await findButton('Send request')).toBeEnabled();
    expect(screen.getAllByText('90,000 IDR')).not.toHaveLength(0);
  });

  it('repeats the note of a request without items on Order again', async () => {
    const request = buildCompletedRequest({ category: 'cleaning', items: [], note: 'New sheets' });
    const { user } = await renderTab('Requests', { server: createServer(request) });
    await user.press(await findButton('Order again'));
    expect(await screen.findByDisplayValue('New sheets')).toBeOnTheScreen();
  });
});

describe('Rate Service', () => {
  function renderRating() {
    return renderScreen(
      'RateService',
      { requestId: REQUEST_ID },
      { server: createServer(buildCompletedRequest()) },
    );
  }

  it('sends the stars, tags and comment', async () => {
    const { user, server } = await renderRating();
    await user.press(screen.getByRole('radio', { name: '4 stars' }));
    await user.press(screen.getByRole('checkbox', { name: /Speed/ }));
    await user.paste(screen.getByLabelText('Comment'), 'Lovely');
    await user.press(await findButton('Send rating'));
    await screen.findByText('Thank you for your rating');
    expect(server.getRequests('post', '/api/v1/ratings')[0]?.body).toEqual({
      requestId: REQUEST_ID,
      stars: 4,
      tags: ['speed'],
      comment: 'Lovely',
    });
  });

  it('goes back after the rating is sent', async () => {
    const { user } = await renderRating();
    await user.press(screen.getByRole('radio', { name: '4 stars' }));
    await user.press(await findButton('Send rating'));
    await screen.findByText('Thank you for your rating');
    expect(getCurrentRoute()?.name).toBe('Home');
  });

  it('asks for stars', async () => {
    const { user } = await renderRating();
    await user.press(await findButton('Send rating'));
    expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('keeps the comment after a refusal', async () => {
    const { user, server } = await renderRating();
    server.refuse('post', '/api/v1/ratings', { status: 409, message: 'Already rated.' });
    await user.press(screen.getByRole('radio', { name: '2 stars' }));
    await user.paste(screen.getByLabelText('Comment'), 'Cold');
    await user.press(await findButton('Send rating'));
    expect(await screen.findByText('Already rated.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Cold')).toBeOnTheScreen();
  });

  it('rates a booking', async () => {
    const { user, server } = await renderScreen(
      'RateService',
      { bookingId: 'booking-1', title: 'Airport transfer' },
      { server: createServer() },
    );
    await user.press(screen.getByRole('radio', { name: '5 stars' }));
    await user.press(await findButton('Send rating'));
    await screen.findByText('Thank you for your rating');
    expect(server.getRequests('post', '/api/v1/ratings')[0]?.body).toMatchObject({
      bookingId: 'booking-1',
    });
  });
});
