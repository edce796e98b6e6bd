import { createFakeServer, type FakeServer } from '@dev/testing/fake-server';
import { buildPage } from '@dev/testing/fixtures/pages';
import { buildProvider } from '@dev/testing/fixtures/providers';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';
import { screen, waitFor } from '@testing-library/react-native';

import type { Provider } from '@/hooks/providers/useProviders';

const CLINIC = buildProvider();
const UNVERIFIED_GUIDE = buildProvider({
  id: 'provider-2',
  kind: 'guide',
  name: 'Made Wirata',
  certified: true,
  verifiedAt: null,
});

function seedList(server: FakeServer, ...providers: Provider[]) {
  server.reply('get', '/api/v1/providers', buildPage(providers));
}

function openProviders() {
  const server = createFakeServer();
  seedList(server, CLINIC, UNVERIFIED_GUIDE);
  return renderScreen('Providers', undefined, { role: 'agent', server });
}

it('filters by kind', async () => {
  const { user } = await openProviders();
  await screen.findByText(CLINIC.name);

  await user.press(screen.getByText('Guide'));

  expect(screen.queryByText(CLINIC.name)).not.toBeOnTheScreen();
});

it('does not call an unverified guide certified', async () => {
  const { user } = await openProviders();
  await screen.findByText(CLINIC.name);

  await user.press(screen.getByText('Guide'));

  expect(screen.getByText('Not verified')).toBeOnTheScreen();
  expect(screen.queryByText('Certified')).not.toBeOnTheScreen();
});

it('creates a provider and opens it for verification', async () => {
  const { user, server } = await openProviders();
  server.reply('post', '/api/v1/providers', UNVERIFIED_GUIDE);

  await user.press(await screen.findByRole('button', { name: 'New provider' }));
  await user.paste(screen.getByLabelText('Name'), 'Made Wirata');
  await user.paste(screen.getByLabelText('Phone'), '0812-3456-7890');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Mark as verified' })).toBeOnTheScreen();
  expect(server.getRequests('post', '/api/v1/providers')[0]?.body).toMatchObject({
    name: 'Made Wirata',
    phone: '0812-3456-7890',
  });
});

it("shows the server's refusal of an edited number at its field", async () => {
  const { user, server } = await openProviders();
  const message = 'Enter a valid phone number.';
  server.refuse('put', '/api/v1/providers/{providerId}', {
    status: 422,
    message,
    fields: [{ field: 'phone', message }],
  });
  await user.press(await screen.findByText(CLINIC.name));
  await user.press(screen.getByRole('button', { name: 'Edit provider' }));

  await user.paste(screen.getByLabelText('Phone'), '1234567');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('1234567');
});

it('verifies a provider after the agent confirms the call', async () => {
  const { user, server } = await openProviders();
  const verifiedGuide = { ...UNVERIFIED_GUIDE, verifiedAt: '2027-01-10' };
  await user.press(await screen.findByText('Made Wirata'));
  server.reply('put', '/api/v1/providers/{providerId}/verification', () => {
    seedList(server, verifiedGuide);
    return verifiedGuide;
  });

  await user.press(screen.getByRole('button', { name: 'Mark as verified' }));
  await user.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(await screen.findByText('Verified on 10 Jan 2027')).toBeOnTheScreen();
});

it('returns to the list without a removed provider', async () => {
  const { user, server } = await openProviders();
  await user.press(await screen.findByText(CLINIC.name));
  server.reply('delete', '/api/v1/providers/{providerId}', () => {
    seedList(server, UNVERIFIED_GUIDE);
    return null;
  });

  await user.press(screen.getByRole('button', { name: 'Remove provider' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  await waitFor(() => expect(screen.queryByText(CLINIC.name)).not.toBeOnTheScreen());
  expect(getCurrentRoute()?.name).toBe('Providers');
});
