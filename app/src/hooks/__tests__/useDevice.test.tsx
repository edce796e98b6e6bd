import { createFakeDevice } from '@dev/testing/fake-device';
import { renderHook } from '@testing-library/react-native';

import { DeviceContext, useDevice } from '@/hooks/useDevice';

it('returns the adapters that the entry point passed', () => {
  const device = createFakeDevice();

  const { result } = renderHook(useDevice, {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });

  expect(result.current).toBe(device);
});
