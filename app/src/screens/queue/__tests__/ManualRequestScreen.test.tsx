import { findButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { buildServiceRequest } from '@dev/testing/fixtures/service-requests';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { renderScreen } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';

import type { RouteParams } from '@/navigation/types';

const REQUESTS_PATH = '/api/v1/properties/{propertyId}/service-requests';
const PREFILL = { stayId: STAY_ID, note: 'The shower is cold' };

async function renderManualRequest(params?: RouteParams['ManualRequest']) {
  const server = createFakeServer();
  const acceptOrders = () =>
    server.reply('post', REQUESTS_PATH, ({ body }) =>
      buildServiceRequest({ clientId: body.clientId, channel: body.channel }),
    );
  acceptOrders();
  const app = await renderScreen('ManualRequest', params, { role: 'staff', server });
  await findButton(params?.stayId ? 'Room: Room 12 · Emma Larsen' : /^Room: Choose/);
  const listOrders = () => server.getRequests('post', REQUESTS_PATH).map(({ body }) => body);
  const submitForm = async () => app.user.press(await findButton('Add to queue'));
  return { ...app, acceptOrders, listOrders, submitForm };
}

async function addNasiGoreng(user: Awaited<ReturnType<typeof renderScreen>>['user']) {
  await user.press(screen.getByRole('radio', { name: /Food & Drink/ }));
  await user.press(await findButton('Add items'));
  await user.press(await findButton('Increase Nasi Goreng'));
  await user.press(await findButton('Done'));
}

it('sends the stay and the note that it was opened with', async () => {
  const { listOrders, submitForm } = await renderManualRequest(PREFILL);

  await submitForm();

  await waitFor(() => expect(listOrders()).toMatchObject([{ ...PREFILL, channel: 'phone' }]));
});

it('sends items with the total that the staff member saw', async () => {
  const { user, listOrders, submitForm } = await renderManualRequest({ stayId: STAY_ID });
  await addNasiGoreng(user);

  await submitForm();

  await waitFor(() =>
    expect(listOrders()).toMatchObject([
      { category: 'food', items: [{ itemId: 'nasi-goreng', qty: 1 }], expectedTotalIdr: 45_000 },
    ]),
  );
});

it('drops the items when the category changes', async () => {
  const { user } = await renderManualRequest();
  await addNasiGoreng(user);

  await user.press(screen.getByRole('radio', { name: /Cleaning/ }));

  expect(screen.queryByText('Nasi Goreng')).toBeNull();
});

it('logs a request for an empty room', async () => {
  const { user, listOrders, submitForm } = await renderManualRequest({ note: 'Fix the lamp' });
  await user.press(await findButton(/^Room: Choose/));
  await user.paste(screen.getByLabelText('Room or guest name'), 'Kamar 204');
  await user.press(await findButton(/Room 204/));

  await submitForm();

  await waitFor(() => expect(listOrders()).toMatchObject([{ stayId: null, room: '204' }]));
});

it('requires a room', async () => {
  const { submitForm } = await renderManualRequest({ note: 'Fix the lamp' });

  await submitForm();

  expect(await screen.findByText('Choose a room.')).toBeOnTheScreen();
});

it('requires an item or a note', async () => {
  const { submitForm } = await renderManualRequest({ stayId: STAY_ID });

  await submitForm();

  expect(await screen.findByText('Add an item, or describe what is needed.')).toBeOnTheScreen();
});

it('holds a request that is logged offline, and sends it after reconnecting', async () => {
  const { server, submitForm } = await renderManualRequest(PREFILL);
  await server.setNetwork('offline');
  await submitForm();
  await screen.findByText('Sending…');

  await server.setNetwork('online');

  expect(await findButton('Accept, room 12')).toBeOnTheScreen();
  expect(screen.queryByText('Sending…')).toBeNull();
});

it('keeps a refused request for editing', async () => {
  const { user, server, acceptOrders, listOrders, submitForm } = await renderManualRequest(PREFILL);
  server.refuse('post', REQUESTS_PATH, { status: 409, message: 'This stay has ended.' });
  await submitForm();
  await screen.findByText('This stay has ended.');
  acceptOrders();

  await user.press(await findButton('Edit'));
  await submitForm();

  await findButton('Accept, room 12');
  expect(listOrders()).toEqual([expect.objectContaining(PREFILL), listOrders()[0]]);
});
