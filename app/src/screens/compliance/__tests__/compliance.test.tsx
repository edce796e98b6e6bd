import { createFakeServer } from '@dev/testing/fake-server';
import { AUDIT, COMPLIANCE, PROPERTY_PARAMS } from '@dev/testing/fixtures/compliance';
import { buildPage } from '@dev/testing/fixtures/pages';
import { getCurrentRoute, renderScreen, renderTab, restartApp } from '@dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { navigationRef } from '@/navigation/navigation-ref';

const COMPLIANCE_PATH = '/api/v1/properties/{propertyId}/compliance';
const AUDITS_PATH = '/api/v1/properties/{propertyId}/audits';
const ACTION_PATH = '/api/v1/properties/{propertyId}/improvement-actions/{actionId}';

describe('Compliance', () => {
  const renderCompliance = (server = createFakeServer()) =>
    renderScreen(
      'Tabs',
      { screen: 'Manage', params: { screen: 'Compliance', params: PROPERTY_PARAMS } },
      { role: 'manager', server },
    );

  it('shows the score with its band in words', async () => {
    await renderCompliance();

    expect(await screen.findByRole('img', { name: '77 of 100, Fair' })).toBeOnTheScreen();
  });

  it('compares the score with the previous audit', async () => {
    await renderCompliance();

    await screen.findByRole('img', { name: '77 of 100, Fair' });
    expect(screen.getByText('Audited 5 Jan · up from 72')).toBeOnTheScreen();
  });

  it('shows the standard before the first audit', async () => {
    const server = createFakeServer();
    server.reply('get', COMPLIANCE_PATH, { audits: [], actions: [], pointsToNextBand: null });
    await renderCompliance(server);

    expect(await screen.findByText('Exits are clear.')).toBeOnTheScreen();
    expect(screen.getByText('Not audited yet')).toBeOnTheScreen();
  });

  it('ticks off an action', async () => {
    const { user, server } = await renderCompliance();
    const action = { ...COMPLIANCE.actions[0]!, doneAt: '2027-01-08T02:00:00Z', doneByName: 'Ayu' };
    const checkbox = await screen.findByRole('checkbox', { name: /Refresh pool first aid/ });
    server.reply('put', ACTION_PATH, action);
    server.reply('get', COMPLIANCE_PATH, { ...COMPLIANCE, actions: [action] });

    await user.press(checkbox);

    expect(await screen.findByText('Done by Ayu on 8 Jan')).toBeOnTheScreen();
    expect(server.getRequests('put', ACTION_PATH)[0]?.body).toEqual({ done: true });
  });

  it('links an action to its training', async () => {
    const { user } = await renderCompliance();

    await user.press(await screen.findByRole('button', { name: /^Guide: Be ready/ }));

    expect(getCurrentRoute()).toMatchObject({ params: { moduleId: 'module-1' } });
  });

  it('opens the guidance of a criterion', async () => {
    const { user } = await renderCompliance();

    await user.press(await screen.findByText('Cleanliness'));

    expect(await screen.findByText('Check each room twice.')).toBeOnTheScreen();
  });

  it('lists earlier audits in the history', async () => {
    const { user } = await renderCompliance();

    await user.press(await screen.findByRole('button', { name: 'Audit history' }));

    expect(await screen.findByText('Audit of 7 Oct 2026')).toBeOnTheScreen();
  });

  it('opens a report with its guidance', async () => {
    const { user } = await renderScreen('Reports', PROPERTY_PARAMS, { role: 'manager' });

    await user.press(await screen.findByText('January 2027'));

    expect(await screen.findByText('Walk the property monthly.')).toBeOnTheScreen();
  });

  it("shows no zero for a report's missing rating", async () => {
    const { user } = await renderScreen('Reports', PROPERTY_PARAMS, { role: 'manager' });

    await user.press(await screen.findByText('January 2027'));

    await screen.findByText('Walk the property monthly.');
    expect(screen.getByText('No data')).toBeOnTheScreen();
  });
});

describe('Audit form', () => {
  async function renderAudit() {
    const app = await renderScreen('Audit', PROPERTY_PARAMS, { role: 'agent' });
    app.server.reply('post', AUDITS_PATH, AUDIT);
    const enterScore = async (text: string) =>
      app.user.paste(await screen.findByLabelText('Safety'), text);
    const submit = async () =>
      app.user.press(await screen.findByRole('button', { name: 'Submit audit' }));
    return { app, enterScore, submit };
  }

  const reopenAudit = () => act(() => navigationRef.navigate('Audit', PROPERTY_PARAMS));

  it('sends only the criteria that were scored', async () => {
    const { app, enterScore, submit } = await renderAudit();

    await enterScore(' 0 ');
    await submit();

    await screen.findByText('8 points to Excellent');
    expect(app.server.getRequests('post', AUDITS_PATH)[0]?.body.scores).toEqual({ safety: 0 });
  });

  it('refuses a score over 100 at its field', async () => {
    const { enterScore, submit } = await renderAudit();

    await enterScore('101');
    await submit();

    expect(await screen.findByText('Enter a whole number from 0 to 100')).toBeOnTheScreen();
  });

  it('tells VoiceOver which score is refused', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { enterScore, submit } = await renderAudit();

    await enterScore('101');
    await submit();

    await screen.findByText('Enter a whole number from 0 to 100');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Safety: Enter a whole number from 0 to 100',
      { queue: true },
    );
  });

  it('refuses an empty audit', async () => {
    const { submit } = await renderAudit();

    await submit();

    expect(await screen.findByText('Score at least one criterion')).toBeOnTheScreen();
  });

  it('takes a new client id once the server says that the old one is used', async () => {
    const { app, enterScore, submit } = await renderAudit();
    app.server.refuse('post', AUDITS_PATH, {
      status: 409,
      code: 'client_id_reused',
      message: 'Already stored.',
    });
    await enterScore('78');
    await submit();
    await screen.findByText('Already stored.');
    app.server.reply('post', AUDITS_PATH, AUDIT);

    await submit();

    await screen.findByText('8 points to Excellent');
    const clientIds = app.server.getRequests('post', AUDITS_PATH).map(({ body }) => body.clientId);
    expect(new Set(clientIds).size).toBe(2);
  });

  it('keeps the draft, with its actions, across a restart', async () => {
    const { app, enterScore } = await renderAudit();
    await enterScore('78');
    await app.user.press(screen.getByRole('button', { name: 'Add an action' }));
    await app.user.paste(screen.getByLabelText('What to do'), 'Fix the gate');

    await restartApp(app);
    await reopenAudit();

    expect(await screen.findByDisplayValue('78')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Fix the gate')).toBeOnTheScreen();
  });

  it('discards the draft once the audit is saved', async () => {
    const { enterScore, submit } = await renderAudit();
    await enterScore('78');
    await submit();
    await screen.findByText('8 points to Excellent');

    await reopenAudit();

    expect(await screen.findByLabelText('Safety')).toHaveDisplayValue('');
  });
});

it('marks the partners that are due an audit in the ranking', async () => {
  const server = createFakeServer();
  const summary = {
    overall: 88,
    band: 'green' as const,
    auditDate: '2026-09-01',
    isAuditDue: true,
  };
  server.reply(
    'get',
    '/api/v1/compliance-summaries',
    buildPage([{ ...PROPERTY_PARAMS, ...summary }]),
  );
  const { user } = await renderTab('Partners', { role: 'agent', server });

  await user.press(await screen.findByRole('tab', { name: 'Ranking' }));

  expect(await screen.findByText('Audit due')).toBeOnTheScreen();
});
