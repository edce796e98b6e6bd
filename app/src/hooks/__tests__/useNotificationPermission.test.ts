import { createFakeDevice } from '@dev/testing/fake-device';
import { renderTab, restartApp } from '@dev/testing/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';

async function renderWithDeniedPermission() {
  const device = createFakeDevice();
  jest.mocked(device.notifications.getPermission).mockResolvedValue('denied');
  jest.mocked(device.notifications.requestPermission).mockResolvedValue('denied');
  const app = await renderTab('Account', { device });
  await waitFor(() => expect(device.notifications.requestPermission).toHaveBeenCalled());
  return app;
}

it('prompts when a new Android install reports the permission as denied', async () => {
  const { device } = await renderWithDeniedPermission();
  expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('does not prompt again after a refusal and a restart', async () => {
  const app = await renderWithDeniedPermission();
  await restartApp(app);
  await screen.findByRole('tab', { name: 'Account' });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(app.device.notifications.requestPermission).toHaveBeenCalledTimes(1);
});
