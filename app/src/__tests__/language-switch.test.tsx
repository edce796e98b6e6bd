import { findButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { seedGuestStays } from '@dev/testing/fixtures/stays';
import { renderApp, renderScreen } from '@dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';

function switchToIndonesian() {
  return act(async () => void (await i18n.changeLanguage('id')));
}

it("translates a form's validation errors", async () => {
  const { user } = await renderApp({ role: null });
  await user.press(await findButton('Sign in'));
  await screen.findAllByText('Fill in this field');

  await switchToIndonesian();

  expect(await screen.findAllByText('Isi kolom ini')).toHaveLength(2);
});

it("clears the server's refusal of a form", async () => {
  const { user, server } = await renderApp({ role: null });
  server.refuse('post', '/api/v1/auth/sign-in', { status: 401, message: 'Wrong password.' });
  await user.paste(screen.getAllByLabelText('E-mail').at(-1)!, 'emma@example.com');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(await findButton('Sign in'));
  await screen.findByText('Wrong password.');

  await switchToIndonesian();

  expect(screen.queryByText('Wrong password.')).toBeNull();
});

it("clears the server's refusal of a stay code", async () => {
  const server = createFakeServer();
  seedGuestStays(server, []);
  server.refuse('post', '/api/v1/stays/lookup', { status: 404, message: 'Code not valid' });
  const { user } = await renderApp({ server });
  await user.paste(await screen.findByLabelText('Stay code'), 'K7M4XQ');
  await user.press(await findButton('Find my stay'));
  await screen.findByText('Code not valid');

  await switchToIndonesian();

  expect(screen.queryByText('Code not valid')).toBeNull();
});

it('fetches the error of a failed query again', async () => {
  const server = createFakeServer();
  server.refuse('get', '/api/v1/notifications', { status: 403, message: 'Not allowed.' });
  await renderScreen('Notifications', undefined, { server });
  await screen.findByText('Not allowed.');
  server.refuse('get', '/api/v1/notifications', { status: 403, message: 'Tidak diizinkan.' });

  await switchToIndonesian();

  expect(await screen.findByText('Tidak diizinkan.')).toBeOnTheScreen();
});
