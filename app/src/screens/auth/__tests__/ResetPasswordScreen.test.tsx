import { renderApp, renderScreen, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const EMAIL = 'emma@example.com';

async function submitNewPassword({ user }: RenderedApp) {
  await user.paste(screen.getByLabelText('6-digit code'), '123456');
  await user.paste(screen.getByLabelText('New password'), 'correct horse');
  await user.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

it('sends a code to the address typed on Sign in', async () => {
  const { user, server } = await renderApp({ role: null });
  await user.paste(screen.getAllByLabelText('E-mail').at(-1)!, EMAIL);

  await user.press(screen.getByRole('button', { name: 'Forgot password?' }));
  await user.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(server.getRequests('post', '/api/v1/auth/password-reset-codes')).toMatchObject([
    { body: { email: EMAIL } },
  ]);
});

it('signs in with the new password', async () => {
  await submitNewPassword(await renderScreen('ResetPassword', { email: EMAIL }, { role: null }));

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
});

it('shows the refusal of a wrong code', async () => {
  const app = await renderScreen('ResetPassword', { email: EMAIL }, { role: null });
  const fields = [{ field: 'code', message: 'This code is not right.' }];
  app.server.refuse('post', '/api/v1/auth/password-reset', { status: 422, message: 'No.', fields });

  await submitNewPassword(app);

  expect(await screen.findByText('This code is not right.')).toBeOnTheScreen();
});
