import { pressButton, pressSheetButton } from '@dev/testing/buttons';
import { createFakeDevice } from '@dev/testing/fake-device';
import { renderTab, restartApp, type RenderedApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { act, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/services/device/types';
import { enqueueCommand } from '@/services/outbox/outbox';
import { useWorkspaceStore } from '@/stores/workspace.store';

async function chooseOption(app: RenderedApp, row: RegExp, option: RegExp) {
  await pressButton(row);
  await app.user.press(screen.getByRole('radio', { name: option }));
}

function renderWithPermission(status: PermissionStatus) {
  const device = createFakeDevice();
  jest.mocked(device.notifications.getPermission).mockResolvedValue(status);
  return renderTab('Account', { device });
}

describe('profile', () => {
  it('shows a changed name', async () => {
    const app = await renderTab('Account');

    await pressButton(/Edit profile/);
    await app.user.paste(screen.getByLabelText('Your name'), 'Emma Berg');
    await pressButton('Save');

    expect(await screen.findByText('Emma Berg')).toBeOnTheScreen();
  });

  it("saves a manager's contact phone", async () => {
    const app = await renderTab('Account', { role: 'manager' });

    await pressButton(/Edit profile/);
    await app.user.paste(screen.getByLabelText('Contact phone'), '0812 3456 7890');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(app.server.getRequests('patch', '/api/v1/me')).toMatchObject([
      { body: { phone: '0812 3456 7890' } },
    ]);
  });
});

describe('settings', () => {
  it('keeps the chosen language after a restart', async () => {
    const app = await renderTab('Account');

    await chooseOption(app, /Language/, /Bahasa Indonesia/);
    await restartApp(app);

    expect(screen.getByRole('tab', { name: 'Akun' })).toBeOnTheScreen();
  });

  it('shows the chosen appearance', async () => {
    await chooseOption(await renderTab('Account'), /Appearance/, /Dark/);

    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });

  it('turns push notifications off', async () => {
    const { user, server } = await renderTab('Account');

    await user.press(screen.getByRole('switch', { name: 'Push notifications' }));
    await advanceTime();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(server.getRequests('patch', '/api/v1/me')).toMatchObject([
      { body: { pushEnabled: false } },
    ]);
  });

  it('leaves push notifications on, with the reason, when offline', async () => {
    const { user, server } = await renderTab('Account');
    await server.setNetwork('offline');

    await user.press(screen.getByRole('switch', { name: 'Push notifications' }));

    expect(await screen.findByText(/^Connection required/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('asks once for the notification permission', async () => {
    const { device } = await renderWithPermission('undetermined');

    await advanceTime(1000);

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('leads to the system settings when notifications are blocked', async () => {
    const { user, device } = await renderWithPermission('blocked');

    await user.press(await screen.findByRole('button', { name: 'Allow' }));

    expect(device.links.openAppSettings).toHaveBeenCalled();
  });
});

describe('workspaces', () => {
  it('offers a guest no switch', async () => {
    await renderTab('Account');

    expect(screen.queryByText('Switch workspace')).not.toBeOnTheScreen();
  });

  it('lets a staff member be a guest', async () => {
    const app = await renderTab('Account', { role: 'staff' });

    await chooseOption(app, /Switch workspace/, /My own stays/);

    expect(useWorkspaceStore.getState().workspaceId).toBe('guest');
  });
});

describe('leaving', () => {
  it('returns to Sign in after sign-out', async () => {
    await renderTab('Account');

    await pressButton('Sign out');
    await pressSheetButton('Sign out');

    expect(await screen.findByText('Welcome to Tamiu')).toBeOnTheScreen();
  });

  it('warns about an unsent entry before sign-out', async () => {
    const app = await renderTab('Account');
    await app.server.setNetwork('offline');
    await act(async () => enqueueCommand({ kind: 'note', send: jest.fn() }, 'Towels'));

    await pressButton('Sign out');

    expect(screen.getByText(/^1 request or message has not been sent/)).toBeOnTheScreen();
  });

  it('deletes the account after a confirmation', async () => {
    await renderTab('Account');

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByText('Welcome to Tamiu')).toBeOnTheScreen();
  });

  it('shows why a deletion is refused', async () => {
    const app = await renderTab('Account', { role: 'manager' });
    app.server.refuse('delete', '/api/v1/me', {
      status: 409,
      message: 'You are the last manager.',
    });

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByText('You are the last manager.')).toBeOnTheScreen();
  });
});
