import { createFakeServer } from '@dev/testing/fake-server';
import { renderApp, type RenderedApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { screen, waitFor } from '@testing-library/react-native';

async function submitCredentials({ user }: RenderedApp, email = 'emma@example.com') {
  await user.paste(screen.getAllByLabelText('E-mail').at(-1)!, email);
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens the tabs after a sign-in', async () => {
  await submitCredentials(await renderApp({ role: null }));

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
});

it('trims the space that autocomplete leaves after an e-mail address', async () => {
  const app = await renderApp({ role: null });

  await submitCredentials(app, 'emma@example.com ');

  await waitFor(() =>
    expect(app.server.getRequests('post', '/api/v1/auth/sign-in')[0]?.body.email).toBe(
      'emma@example.com',
    ),
  );
});

it('shows the refusal and keeps the input after a wrong password', async () => {
  const app = await renderApp({ role: null });
  app.server.refuse('post', '/api/v1/auth/sign-in', { status: 401, message: 'Wrong password.' });

  await submitCredentials(app);

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('emma@example.com')).toBeOnTheScreen();
});

it('says that a connection is required behind a Wi-Fi login page', async () => {
  const app = await renderApp({ role: null });
  await app.server.setNetwork('loginPage');

  await submitCredentials(app);

  expect(await screen.findByText(/^Connection required/)).toBeOnTheScreen();
});

it('explains an invalid e-mail address at its field', async () => {
  await submitCredentials(await renderApp({ role: null }), 'emma');

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
});

it('switches to Indonesian before sign-in', async () => {
  const { user } = await renderApp({ role: null });

  await user.press(screen.getByRole('radio', { name: 'Bahasa Indonesia' }));

  expect(screen.getByRole('button', { name: 'Masuk' })).toBeOnTheScreen();
});

it('hides phone sign-in when the server cannot send SMS', async () => {
  const server = createFakeServer();
  server.reply('get', '/api/v1/auth/options', { phoneSignIn: false });

  await renderApp({ role: null, server });

  await advanceTime();
  expect(screen.queryByRole('tab', { name: 'Phone' })).not.toBeOnTheScreen();
});
