import { createFakeDevice } from '@dev/testing/fake-device';
import { SESSION_TOKEN } from '@dev/testing/fixtures/accounts';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderApp, renderScreen } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { startSession } from '@/services/session';
import { useWorkspaceStore } from '@/stores/workspace.store';

import { registry } from '../registry';
import { resolveLink } from '../targets';

const resolveProfileLink = jest.fn(() => ({ name: 'EditProfile' as const }));
registry.links.profile = resolveProfileLink;
registry.notifications.profile_changed = (getValue) => ({
  name: 'EditProfile',
  workspace: { type: 'guest', stayId: getValue('stayId') },
});

function openUrl(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener({ url })));
}

function waitForRoute(name: string) {
  return waitFor(() => expect(getCurrentRoute()?.name).toBe(name));
}

describe('an open sheet', () => {
  async function openPhotoSheet() {
    const app = await renderScreen('ChatThread', { threadId: STAY_ID });
    await app.user.press(await screen.findByRole('button', { name: 'Add a photo' }));
    await screen.findByText('Take a photo');
    return app;
  }

  // The screen beneath the new one is hidden from queries, although its modal would still show.
  const querySheet = () => screen.queryByText('Take a photo', { includeHiddenElements: true });

  it('closes for a link', async () => {
    await openPhotoSheet();

    openUrl('tamiu://profile/1');

    await waitForRoute('EditProfile');
    expect(querySheet()).toBeNull();
  });

  it('closes for a notification', async () => {
    const { device } = await openPhotoSheet();

    act(() => device.tapNotification({ kind: 'profile_changed' }));

    await waitForRoute('EditProfile');
    expect(querySheet()).toBeNull();
  });
});

describe('links', () => {
  it.each(['tamiu://profile/K7-m_4', 'https://example.com/profile/K7-m_4/?from=qr'])(
    'reads the value of %s',
    (url) => {
      resolveLink(url);

      expect(resolveProfileLink).toHaveBeenCalledWith('K7-m_4');
    },
  );

  it.each(['tamiu://', 'tamiu://profile', 'tamiu://unknown/1', 'tamiu://constructor/1'])(
    'ignores %s',
    (url) => {
      expect(resolveLink(url)).toBeNull();
    },
  );

  it('opens the link that started the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('tamiu://profile/1');

    await renderApp();

    await waitForRoute('EditProfile');
  });

  it('holds a link until the user has signed in', async () => {
    await renderApp({ role: null });

    openUrl('tamiu://profile/1');
    expect(screen.getByText('Sign in or create an account to continue.')).toBeOnTheScreen();

    await act(() => startSession({ token: SESSION_TOKEN }));
    await waitForRoute('EditProfile');
  });
});

describe('notification taps', () => {
  it('switches workspace before it opens the screen', async () => {
    const { device } = await renderApp({ role: 'staff' });

    act(() => device.tapNotification({ kind: 'profile_changed', stayId: 'stay-9' }));

    await waitForRoute('EditProfile');
    expect(useWorkspaceStore.getState()).toEqual({
      workspaceId: 'guest',
      selectedStayId: 'stay-9',
    });
  });

  it('opens the screen of the tap that started the app', async () => {
    const device = createFakeDevice();
    jest
      .mocked(device.notifications.consumeColdStartTap)
      .mockReturnValueOnce({ kind: 'profile_changed' });

    await renderApp({ device });

    await waitForRoute('EditProfile');
  });

  it('opens the inbox for an unknown kind', async () => {
    const { device } = await renderApp();

    act(() => device.tapNotification({ kind: 'from_a_newer_server' }));

    await waitForRoute('Notifications');
  });

  it('marks the notification as read', async () => {
    const { device, server } = await renderApp();

    act(() =>
      device.tapNotification({ kind: 'profile_changed', notificationId: 'notification-1' }),
    );
    await advanceTime();

    expect(server.getRequests('post', '/api/v1/notifications/{notificationId}/read')).toMatchObject(
      [{ params: { notificationId: 'notification-1' } }],
    );
  });
});
