import { pressButton } from '@dev/testing/buttons';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildProfile, PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import {
  buildInvitation,
  buildTeamMember,
  INVITATION_TOKEN,
} from '@dev/testing/fixtures/management';
import { renderScreen } from '@dev/testing/render-app';

import type { Team } from '@/services/queries/teams';

const TEAM_PATH = '/api/v1/properties/{propertyId}/team';
const DEACTIVATE_PATH = '/api/v1/properties/{propertyId}/team/{userId}/deactivate';
const ROLE_PATH = '/api/v1/properties/{propertyId}/team/{userId}/role';

function openStaffAdmin(team: Partial<Team> = {}) {
  const server = createFakeServer();
  server.reply('get', TEAM_PATH, { members: [buildTeamMember()], invitations: [], ...team });
  return renderScreen('StaffAdmin', undefined, { role: 'manager', server });
}

describe('inviting', () => {
  async function sendInvitation(email: string) {
    const app = await openStaffAdmin();
    await pressButton('Invite');
    await app.user.paste(screen.getByLabelText('E-mail'), email);
    await app.user.press(screen.getByRole('radio', { name: /Manager/ }));
    await pressButton('Send invitation');
    return app;
  }

  it('sends the trimmed address and the chosen role', async () => {
    const { server } = await sendInvitation(' kadek@example.com ');

    await screen.findByText(INVITATION_TOKEN);
    expect(server.getRequests('post', '/api/v1/invitations')[0]?.body).toEqual({
      email: 'kadek@example.com',
      role: 'manager',
      propertyId: PROPERTY_ID,
    });
  });

  it('shares the link of the sent invitation', async () => {
    const { device } = await sendInvitation('kadek@example.com');

    await pressButton('Share link');

    expect(device.links.shareText).toHaveBeenCalledWith(buildInvitation().url);
  });

  it('copies the code of the sent invitation', async () => {
    const { device } = await sendInvitation('kadek@example.com');

    await pressButton('Copy code');

    await screen.findByText('Copied');
    expect(device.links.copyText).toHaveBeenCalledWith(INVITATION_TOKEN);
  });

  it('refuses text that is not an address', async () => {
    await sendInvitation('kadek');

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  });

  it('fills in the address of a deactivated member', async () => {
    await openStaffAdmin({ members: [buildTeamMember({ active: false })] });

    await pressButton('Invite again: Wayan');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('wayan@example.com');
  });
});

describe('an open invitation', () => {
  it('is marked once it has expired', async () => {
    await openStaffAdmin({ invitations: [buildInvitation({ expiresAt: '2020-01-01T00:00:00Z' })] });

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  it('shows a new code after it is sent again', async () => {
    const { server } = await openStaffAdmin({ invitations: [buildInvitation()] });
    server.reply(
      'post',
      '/api/v1/invitations/{invitationId}/resend',
      buildInvitation({ token: 'NEW2-CODE' }),
    );

    await pressButton(/kadek\u200b@example.com/);
    await pressButton('Send again');

    expect(await screen.findByText('NEW2-CODE')).toBeOnTheScreen();
  });

  it('leaves the list when it is revoked', async () => {
    const { server } = await openStaffAdmin({ invitations: [buildInvitation()] });
    await pressButton(/kadek\u200b@example.com/);
    server.reply('delete', '/api/v1/invitations/{invitationId}', null);
    server.reply('get', TEAM_PATH, { members: [], invitations: [] });

    await pressButton('Revoke invitation');

    await waitFor(() => expect(screen.queryAllByText(/^kadek/)).toHaveLength(0));
  });
});

describe('a member', () => {
  it('gets the chosen role', async () => {
    const { server, user } = await openStaffAdmin();
    server.reply('put', ROLE_PATH, null);

    await pressButton(/Wayan/);
    await user.press(screen.getByRole('radio', { name: /Manager/ }));
    await pressButton('Save role');

    await waitFor(() =>
      expect(server.getRequests('put', ROLE_PATH)).toMatchObject([
        { params: { userId: 'staff-1' }, body: { role: 'manager' } },
      ]),
    );
  });

  it('loses the Manage tab after giving up the manager role', async () => {
    const self = buildTeamMember({ userId: 'manager-1', name: 'Ayu', role: 'manager' });
    const { server, user } = await openStaffAdmin({ members: [self] });
    await pressButton(/Ayu/);
    server.reply('put', ROLE_PATH, null);
    server.reply('get', '/api/v1/me', buildProfile('staff', { id: 'manager-1' }));

    await user.press(screen.getByRole('radio', { name: /^Staff/ }));
    await pressButton('Save role');

    await screen.findByRole('tab', { name: 'Queue' });
    expect(screen.queryByRole('tab', { name: 'Manage' })).toBeNull();
  });

  it('is not deactivated before the confirmation', async () => {
    const { server } = await openStaffAdmin();

    await pressButton(/Wayan/);
    await pressButton('Deactivate');

    expect(screen.getByText('Deactivate Wayan?')).toBeOnTheScreen();
    expect(server.getRequests('post', DEACTIVATE_PATH)).toEqual([]);
  });

  it('moves to the deactivated list after the confirmation', async () => {
    const { server } = await openStaffAdmin();
    await pressButton(/Wayan/);
    server.reply('post', DEACTIVATE_PATH, null);
    server.reply('get', TEAM_PATH, {
      members: [buildTeamMember({ active: false })],
      invitations: [],
    });

    await pressButton('Deactivate');
    await pressButton('Deactivate');

    expect(await screen.findByRole('button', { name: 'Invite again: Wayan' })).toBeOnTheScreen();
  });

  it('shows why the last manager cannot be deactivated', async () => {
    const { server } = await openStaffAdmin();
    server.refuse('post', DEACTIVATE_PATH, { status: 409, message: 'Add another manager first.' });

    await pressButton(/Wayan/);
    await pressButton('Deactivate');
    await pressButton('Deactivate');

    expect(await screen.findByText('Add another manager first.')).toBeOnTheScreen();
  });
});
