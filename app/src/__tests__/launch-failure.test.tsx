import { createTestRuntime } from '@dev/testing/test-runtime';
import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';

async function launchWithOneStorageFailure() {
  const { device, config, transport } = await createTestRuntime();
  device.keyValueStorage.open = jest.fn().mockImplementationOnce(() => {
    throw new Error('The keychain is locked.');
  });
  render(<App device={device} config={config} transport={transport} />);
  await screen.findByRole('heading', { name: 'Tamiu could not start' });
  return { device, user: userEvent.setup() };
}

it('opens the stored session on Retry', async () => {
  const { user } = await launchWithOneStorageFailure();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: /Home/ })).toBeOnTheScreen();
});

it('can still call the emergency number', async () => {
  const { device, user } = await launchWithOneStorageFailure();

  await user.press(screen.getByRole('button', { name: 'Emergency: call 112' }));

  expect(device.links.callPhoneNumber).toHaveBeenCalledWith('112');
});
