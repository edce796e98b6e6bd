import { renderApp, renderScreen, type RenderedApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { screen } from '@testing-library/react-native';

const PHONE = '0812-3456-7890';

function renderCodeScreen() {
  return renderScreen('PhoneCode', { phone: PHONE }, { role: null });
}

async function submitCode({ user }: RenderedApp, code = '123 456') {
  await user.paste(screen.getByLabelText('6-digit code'), code);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens from Sign in once the code is sent', async () => {
  const { user } = await renderApp({ role: null });

  await user.press(await screen.findByRole('tab', { name: 'Phone' }));
  await user.paste(screen.getByLabelText('Phone number'), PHONE);
  await user.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText(/We sent a code to 0812-3456-7890/)).toBeOnTheScreen();
});

it('signs in with a pasted code', async () => {
  const app = await renderCodeScreen();

  await submitCode(app);

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
  expect(app.server.getRequests('post', '/api/v1/auth/phone-sign-in')).toMatchObject([
    { body: { phone: PHONE, code: '123456' } },
  ]);
});

it('explains an incomplete code', async () => {
  await submitCode(await renderCodeScreen(), '123');

  expect(await screen.findByText('Enter all 6 digits')).toBeOnTheScreen();
});

it('asks a new user for a name and keeps the code', async () => {
  const app = await renderCodeScreen();
  app.server.refuse('post', '/api/v1/auth/phone-sign-in', {
    status: 409,
    code: 'name_required',
    message: 'Name?',
  });
  await submitCode(app);

  await app.user.paste(await screen.findByLabelText('Your name'), 'Made');
  await app.user.press(screen.getByRole('button', { name: 'Create account' }));
  await advanceTime();

  expect(app.server.getRequests('post', '/api/v1/auth/phone-sign-in')[1]?.body).toEqual({
    phone: PHONE,
    code: '123456',
    name: 'Made',
  });
});

it('offers a new code after 60 seconds', async () => {
  const { user, server } = await renderCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();

  await advanceTime(60_000);
  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/ask for a new code in 60 s/)).toBeOnTheScreen();
  expect(server.getRequests('post', '/api/v1/auth/phone-codes')).toHaveLength(1);
});
