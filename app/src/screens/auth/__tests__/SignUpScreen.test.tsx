import { renderApp, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function submitSignUp({ user }: RenderedApp, password = 'correct horse') {
  await user.press(screen.getByRole('button', { name: 'Create an account' }));
  await user.paste(screen.getByLabelText('Your name'), 'Emma Larsen');
  await user.paste(screen.getByLabelText('E-mail'), 'emma@example.com');
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Create account' }));
}

it('creates the account and signs in', async () => {
  const app = await renderApp({ role: null });

  await submitSignUp(app);

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
  expect(app.server.getRequests('post', '/api/v1/auth/sign-up')).toMatchObject([
    { body: { name: 'Emma Larsen', email: 'emma@example.com', password: 'correct horse' } },
  ]);
});

it('explains a short password at its field', async () => {
  await submitSignUp(await renderApp({ role: null }), 'short');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('keeps the input when the e-mail address is taken', async () => {
  const app = await renderApp({ role: null });
  app.server.refuse('post', '/api/v1/auth/sign-up', { status: 409, message: 'Address is taken.' });

  await submitSignUp(app);

  expect(await screen.findByText('Address is taken.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Emma Larsen')).toBeOnTheScreen();
});
