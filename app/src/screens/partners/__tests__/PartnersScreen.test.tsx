import { findButton, pressSheetButton } from '@dev/testing/buttons';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { buildPartner, buildTeamMember, INVITATION_TOKEN } from '@dev/testing/fixtures/management';
import { buildPage } from '@dev/testing/fixtures/pages';
import { getCurrentRoute, renderScreen, renderTab } from '@dev/testing/render-app';

import type { Partner } from '@/hooks/partners/usePartners';

const PARTNER_PATH = '/api/v1/partners/{propertyId}';

function openPartners(partners: Partner[]) {
  const server = createFakeServer();
  server.reply('get', '/api/v1/partners', ({ query }) => buildPage(query.search ? [] : partners));
  return renderTab('Partners', { role: 'agent', server });
}

function openPartner(overrides: Partial<Partner> = {}) {
  const server = createFakeServer();
  server.reply('get', PARTNER_PATH, buildPartner(overrides));
  return renderScreen('Partner', { propertyId: PROPERTY_ID }, { role: 'agent', server });
}

describe('the list', () => {
  it("leads to the partners' consultations", async () => {
    const { user } = await openPartners([buildPartner()]);

    await user.press(await findButton(/^Consultations/));

    expect(getCurrentRoute()?.name).toBe('Consultations');
  });

  it('marks a property that has no manager', async () => {
    await openPartners([buildPartner({ hasManager: false })]);

    expect(await screen.findByText('No manager yet')).toBeOnTheScreen();
  });

  it('says when a search finds nothing', async () => {
    const { user } = await openPartners([buildPartner()]);

    await user.paste(screen.getByPlaceholderText('Search by name or area'), 'Sanur');

    expect(await screen.findByText('No property found')).toBeOnTheScreen();
  });

  it('creates the first property and then asks for its manager', async () => {
    const { user, server } = await openPartners([]);
    server.reply('post', '/api/v1/partners', buildPartner());

    await user.press(await findButton('Add property'));
    await user.paste(screen.getByLabelText('Property name'), 'Sanur House');
    await user.paste(screen.getByLabelText('Area'), 'Sanur');
    await user.paste(screen.getByLabelText('Location'), '-8.69, 115.26');
    await user.press(await findButton('Save'));

    await screen.findByText('Invite the first manager');
    expect(server.getRequests('post', '/api/v1/partners')[0]?.body).toEqual({
      name: 'Sanur House',
      type: 'hotel',
      area: 'Sanur',
      location: { lat: -8.69, lng: 115.26 },
    });
  });

  it('deactivates another agent', async () => {
    const { user, server } = await openPartners([]);
    const agent = buildTeamMember({ userId: 'agent-2', name: 'Sari', role: 'agent' });
    server.reply('get', '/api/v1/agents', { members: [agent], invitations: [] });
    server.reply('post', '/api/v1/agents/{userId}/deactivate', null);

    await user.press(screen.getByRole('tab', { name: 'Agents' }));
    await user.press(await findButton(/Sari/));
    server.reply('get', '/api/v1/agents', { members: [], invitations: [] });
    await user.press(await findButton('Deactivate'));
    await user.press(await findButton('Deactivate'));

    await waitFor(() => expect(screen.queryAllByText(/Sari/)).toHaveLength(0));
  });
});

describe('a partner', () => {
  it('invites its first manager', async () => {
    const { user, server } = await openPartner();

    await user.press(await findButton('Invite manager'));
    await user.paste(screen.getByLabelText('E-mail'), 'ayu@example.com');
    await user.press(await findButton('Send invitation'));

    await screen.findByText(INVITATION_TOKEN);
    expect(server.getRequests('post', '/api/v1/invitations')[0]?.body.role).toBe('manager');
  });

  it('shows an edit after it is saved', async () => {
    const { user, server } = await openPartner();
    await user.press(await findButton('Edit property'));
    server.reply('put', PARTNER_PATH, buildPartner({ name: 'Villa Cempaka' }));
    server.reply('get', PARTNER_PATH, buildPartner({ name: 'Villa Cempaka' }));

    await user.press(await findButton('Save'));

    expect(await screen.findByRole('heading', { name: 'Villa Cempaka' })).toBeOnTheScreen();
  });

  it('is deactivated after a confirmation', async () => {
    const { user, server } = await openPartner();
    await user.press(await findButton('Deactivate property'));
    server.reply('post', `${PARTNER_PATH}/deactivate`, null);
    server.reply('get', PARTNER_PATH, buildPartner({ active: false }));

    await pressSheetButton('Deactivate property');

    expect(await findButton('Reactivate property')).toBeOnTheScreen();
  });

  it('is reactivated with one tap', async () => {
    const { user, server } = await openPartner({ active: false });
    server.reply('post', `${PARTNER_PATH}/reactivate`, null);

    await user.press(await findButton('Reactivate property'));

    await waitFor(() =>
      expect(server.getRequests('post', `${PARTNER_PATH}/reactivate`)).toHaveLength(1),
    );
  });
});
