import { pressSheetButton } from '@dev/testing/buttons';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, type FakeServer } from '@dev/testing/fake-server';
import { buildProfile, PROPERTY_ID, SESSION_TOKEN } from '@dev/testing/fixtures/accounts';
import { buildInvitation, INVITATION_TOKEN } from '@dev/testing/fixtures/management';
import { getCurrentRoute, renderApp, renderScreen } from '@dev/testing/render-app';

import type { InvitationPreview } from '@/hooks/team/useInvitation';

const LOOKUP_PATH = '/api/v1/invitations/lookup';

function createServer(overrides: Partial<InvitationPreview> = {}) {
  const server = createFakeServer();
  server.reply('post', LOOKUP_PATH, {
    email: 'kadek@example.com',
    role: 'staff',
    propertyId: PROPERTY_ID,
    teamName: 'Villa Kemuning',
    inviterName: 'Ayu',
    hasAccount: false,
    ...overrides,
  });
  return server;
}

function openInvitation(server: FakeServer, role: 'guest' | null = null) {
  return renderScreen('Invitation', { token: INVITATION_TOKEN }, { role, server });
}

function makeCallerStaff(server: FakeServer) {
  server.reply('get', '/api/v1/me', buildProfile('staff', { id: 'guest-1' }));
}

function waitForQueue() {
  return waitFor(() => expect(getCurrentRoute()?.name).toBe('Queue'));
}

describe('finding the invitation', () => {
  async function openCodeEntry() {
    const app = await renderApp({ role: null, server: createServer() });
    await app.user.press(screen.getByRole('button', { name: 'I have a staff invitation' }));
    return app;
  }

  it.each([INVITATION_TOKEN, 'ABCD EFGH JKMN PQRS', buildInvitation().url])(
    'reads the typed text %s',
    async (text) => {
      const { user, server } = await openCodeEntry();

      await user.paste(screen.getByLabelText('Invitation code'), text);
      await user.press(screen.getByRole('button', { name: 'Continue' }));

      await screen.findByText('Join Villa Kemuning');
      expect(server.getRequests('post', LOOKUP_PATH)[0]?.body).toEqual({ token: INVITATION_TOKEN });
    },
  );

  it('reads a scanned link', async () => {
    const { user } = await openCodeEntry();

    await user.press(screen.getByRole('button', { name: 'Scan QR code' }));
    fireEvent(await screen.findByTestId('qr-scanner'), 'scan', buildInvitation().url);

    expect(await screen.findByText('Join Villa Kemuning')).toBeOnTheScreen();
  });

  it('says when a scanned code is something else', async () => {
    const { user } = await openCodeEntry();

    await user.press(screen.getByRole('button', { name: 'Scan QR code' }));
    fireEvent(await screen.findByTestId('qr-scanner'), 'scan', 'https://example.com/menu');

    expect(screen.getByText('This QR code is not a Tamiu invitation.')).toBeOnTheScreen();
  });

  it('says that an invitation has expired', async () => {
    const server = createFakeServer();
    server.refuse('post', LOOKUP_PATH, { status: 409, message: 'This invitation has expired.' });

    await openInvitation(server);

    expect(await screen.findByText('This invitation has expired.')).toBeOnTheScreen();
  });
});

describe('accepting', () => {
  it('creates an account and opens the queue', async () => {
    const { user, server } = await openInvitation(createServer());
    server.reply('post', '/api/v1/invitations/sign-up', { token: SESSION_TOKEN });
    makeCallerStaff(server);

    await user.paste(await screen.findByLabelText('Your name'), 'Kadek');
    await user.paste(screen.getByLabelText('Password'), 'frangipani');
    await user.press(screen.getByRole('button', { name: 'Create account and join' }));

    await waitForQueue();
    expect(server.getRequests('post', '/api/v1/invitations/sign-up')[0]?.body).toEqual({
      token: INVITATION_TOKEN,
      name: 'Kadek',
      password: 'frangipani',
    });
  });

  it('signs an existing account in with its password', async () => {
    const { user, server } = await openInvitation(createServer({ hasAccount: true }));
    server.reply('post', '/api/v1/invitations/sign-in', { token: SESSION_TOKEN });
    makeCallerStaff(server);

    await screen.findByText('Join Villa Kemuning');
    await user.paste(screen.getByLabelText('Password'), 'frangipani');
    await user.press(screen.getByRole('button', { name: 'Sign in and join' }));

    await waitForQueue();
    expect(server.getRequests('post', '/api/v1/invitations/sign-in')).toHaveLength(1);
  });

  it('returns to the invitation after a password reset', async () => {
    const { user } = await openInvitation(
      createServer({ email: 'guest@example.com', hasAccount: true }),
    );

    await user.press(await screen.findByRole('button', { name: 'Forgot password?' }));
    await user.press(screen.getByRole('button', { name: 'Send code' }));
    await user.paste(await screen.findByLabelText('6-digit code'), '123456');
    await user.paste(screen.getByLabelText('New password'), 'correct horse');
    await user.press(screen.getByRole('button', { name: 'Save and sign in' }));

    expect(await screen.findByRole('button', { name: 'Accept invitation' })).toBeOnTheScreen();
  });

  it('takes one tap for the signed-in invitee', async () => {
    const { user, server } = await openInvitation(
      createServer({ email: 'guest@example.com' }),
      'guest',
    );
    const button = await screen.findByRole('button', { name: 'Accept invitation' });
    server.reply('post', '/api/v1/invitations/accept', null);
    makeCallerStaff(server);

    await user.press(button);

    await waitForQueue();
    expect(server.getRequests('post', '/api/v1/invitations/accept')).toHaveLength(1);
  });

  it('returns to the invitation after another account signs out', async () => {
    const { user } = await openInvitation(createServer(), 'guest');

    await user.press(await screen.findByRole('button', { name: 'Sign out' }));
    await pressSheetButton('Sign out');

    expect(
      await screen.findByRole('button', { name: 'Create account and join' }),
    ).toBeOnTheScreen();
  });
});
