import { findButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import {
  buildAcceptedRequest,
  buildCompletedRequest,
  buildServiceRequest,
  getTimestamp,
  REQUEST_ID,
  seedStayRequests,
} from '@dev/testing/fixtures/service-requests';
import { getCurrentRoute, renderApp, renderScreen } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

const TRANSITIONS_PATH = '/api/v1/service-requests/{requestId}/transitions';
const NOTE = {
  id: 'note-1',
  requestId: REQUEST_ID,
  authorName: 'Kadek',
  body: 'Use the garden path',
  createdAt: getTimestamp(),
};

async function renderRequestWork(request = buildServiceRequest()) {
  const server = createFakeServer();
  seedStayRequests(server, [request]);
  server.reply('post', TRANSITIONS_PATH, ({ body }) => ({
    ...request,
    status: body.status,
    version: request.version + 1,
  }));
  const app = await renderScreen(
    'RequestWork',
    { requestId: REQUEST_ID },
    { role: 'staff', server },
  );
  await screen.findByLabelText('Internal note');
  const listTransitions = () =>
    server.getRequests('post', TRANSITIONS_PATH).map(({ body }) => body);
  return { ...app, listTransitions };
}

it('accepts with the chosen time and the typed note', async () => {
  const { user, listTransitions } = await renderRequestWork();
  await user.press(screen.getByRole('radio', { name: /30 min/ }));
  await user.paste(screen.getByLabelText('Internal note'), 'Sambal on the side');

  await user.press(await findButton('Accept · 30 min'));

  await findButton('Start');
  expect(listTransitions()).toEqual([
    {
      status: 'accepted',
      promisedMinutes: 30,
      assigneeId: 'staff-1',
      internalNote: 'Sambal on the side',
    },
  ]);
});

it("promises the guest's preferred time by default", async () => {
  const request = buildServiceRequest({ preferredAt: getTimestamp(120) });
  const { user, listTransitions } = await renderRequestWork(request);

  await user.press(await findButton(/^Accept · \d\d:\d\d$/));

  await findButton('Start');
  expect(listTransitions()).toMatchObject([{ promisedMinutes: null }]);
});

it('assigns a colleague without accepting', async () => {
  const { user, server } = await renderRequestWork();
  server.reply('put', '/api/v1/service-requests/{requestId}/assignee', ({ body }) =>
    buildServiceRequest({ version: 2, assignedTo: body.assigneeId }),
  );

  await user.press(await screen.findByRole('radio', { name: /Kadek/ }));

  expect(await screen.findByRole('radio', { name: /Kadek/, checked: true })).toBeOnTheScreen();
  expect(await findButton('Accept · 20 min')).toBeOnTheScreen();
});

it.each([
  ['Start', 'in_progress'],
  ['Complete', 'completed'],
])('sends %s for an accepted request', async (name, status) => {
  const { user, listTransitions } = await renderRequestWork(buildAcceptedRequest());

  await user.press(await findButton(name));

  await waitFor(() => expect(listTransitions()).toMatchObject([{ status }]));
});

it('shows who won a race to accept', async () => {
  const { user, server } = await renderRequestWork();
  server.refuse('post', TRANSITIONS_PATH, {
    status: 409,
    code: 'status_conflict',
    message: 'This request has already been accepted.',
    current: buildAcceptedRequest({ acceptedByName: 'Kadek' }),
  });

  await user.press(await findButton('Accept · 20 min'));

  expect(await screen.findByText('This request has already been accepted.')).toBeOnTheScreen();
  expect(screen.getByText('Accepted by Kadek')).toBeOnTheScreen();
});

it('keeps the typed note after a lost race', async () => {
  const { user, server } = await renderRequestWork();
  server.refuse('post', TRANSITIONS_PATH, {
    status: 409,
    code: 'status_conflict',
    message: 'This request has already been accepted.',
    current: buildAcceptedRequest({ acceptedByName: 'Kadek' }),
  });
  await user.paste(screen.getByLabelText('Internal note'), 'Sambal on the side');

  await user.press(await findButton('Accept · 20 min'));

  await screen.findByText('This request has already been accepted.');
  expect(screen.getByLabelText('Internal note')).toHaveDisplayValue('Sambal on the side');
});

it('requires a reason to reject', async () => {
  const { user, listTransitions } = await renderRequestWork();
  await user.press(await findButton('Reject'));

  await user.press(await findButton('Reject request'));

  expect(await screen.findByText('Choose a reason, or write one.')).toBeOnTheScreen();
  expect(listTransitions()).toEqual([]);
});

it('rejects with a preset reason', async () => {
  const { user, listTransitions } = await renderRequestWork();
  await user.press(await findButton('Reject'));
  await user.press(await screen.findByRole('radio', { name: /This has run out/ }));

  await user.press(await findButton('Reject request'));

  await screen.findAllByText('Rejected');
  expect(listTransitions()).toMatchObject([{ status: 'rejected', rejectPreset: 'unavailable' }]);
});

it('lists an added note once, though its event arrives too', async () => {
  const { user, server } = await renderRequestWork();
  server.reply('post', '/api/v1/service-requests/{requestId}/notes', NOTE);
  await user.paste(screen.getByLabelText('Internal note'), NOTE.body);

  await user.press(await findButton('Add note'));
  await server.emit('request:noted', NOTE);
  await advanceTime();

  expect(screen.getAllByText(NOTE.body)).toHaveLength(1);
});

it('empties the field after a note is added', async () => {
  const { user, server } = await renderRequestWork();
  server.reply('post', '/api/v1/service-requests/{requestId}/notes', NOTE);
  await user.paste(screen.getByLabelText('Internal note'), NOTE.body);

  await user.press(await findButton('Add note'));

  expect(screen.getByLabelText('Internal note')).toHaveDisplayValue('');
});

it('offers no status change for a completed request', async () => {
  await renderRequestWork(buildCompletedRequest({ ratingStars: 4 }));

  expect(screen.getByText('The guest gave 4 of 5 stars')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Accept|Start|Complete|Reject)/ })).toBeNull();
});

it('opens from an overdue notification', async () => {
  const { device } = await renderApp({ role: 'manager' });

  await act(async () =>
    device.tapNotification({
      kind: 'request_overdue',
      requestId: REQUEST_ID,
      propertyId: PROPERTY_ID,
    }),
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'RequestWork',
    params: { requestId: REQUEST_ID },
  });
});

it("tells VoiceOver about a colleague's change of status", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { server } = await renderRequestWork();

  await server.emit('request:updated', buildAcceptedRequest());

  await findButton('Start');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Accepted', {
    queue: true,
  });
});
