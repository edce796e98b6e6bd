import { findButton, pressButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { CONSULTATION } from '@dev/testing/fixtures/compliance';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderScreen } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';

const LIST_PATH = '/api/v1/consultations';
const TRANSITIONS_PATH = '/api/v1/consultations/{consultationId}/transitions';

const renderAsManager = () =>
  renderScreen('Consultations', { propertyId: PROPERTY_ID }, { role: 'manager' });

it('refuses a request without a future slot at its field', async () => {
  const { user } = await renderAsManager();
  await user.press(await screen.findByRole('button', { name: 'Ask' }));
  await user.paste(await screen.findByLabelText('Topic'), 'Nyepi meals');

  await user.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText('Choose a time in the future')).toBeOnTheScreen();
});

it('cancels after a confirmation', async () => {
  const { user, server } = await renderAsManager();
  server.reply('post', TRANSITIONS_PATH, CONSULTATION);

  await user.press(await screen.findByRole('button', { name: 'Cancel' }));
  await user.press(await screen.findByRole('button', { name: 'Cancel consultation' }));

  await waitFor(() =>
    expect(server.getRequests('post', TRANSITIONS_PATH)[0]?.body).toEqual({ status: 'cancelled' }),
  );
});

it('lets an agent schedule it at the requested slot', async () => {
  const { user, server } = await renderScreen('Consultations', {}, { role: 'agent' });
  server.reply('post', TRANSITIONS_PATH, CONSULTATION);
  await user.press(await screen.findByRole('button', { name: 'Schedule' }));
  await screen.findByLabelText('Note for the property');

  await user.press(screen.getByRole('button', { name: 'Schedule' }));

  await waitFor(() =>
    expect(server.getRequests('post', TRANSITIONS_PATH)[0]?.body).toMatchObject({
      status: 'scheduled',
      scheduledAt: CONSULTATION.requestedSlot,
    }),
  );
});

it('says why a consultation that was cancelled meanwhile cannot be completed', async () => {
  const server = createFakeServer();
  server.reply('get', LIST_PATH, buildPage([{ ...CONSULTATION, status: 'scheduled' }]));
  await renderScreen('Consultations', {}, { role: 'agent', server });
  await findButton('Reschedule');
  server.reply('get', LIST_PATH, buildPage([{ ...CONSULTATION, status: 'cancelled' }]));
  server.refuse('post', TRANSITIONS_PATH, { status: 409, message: 'It has been cancelled.' });

  await pressButton('Complete');

  expect(await screen.findByText('It has been cancelled.')).toBeOnTheScreen();
});
