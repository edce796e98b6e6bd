import { act, renderHook } from '@testing-library/react-native';

import { syncClock } from '@/services/clock';

import { useNow } from '../useNow';

afterEach(() => act(() => syncClock(Date.now())));

it('advances while the component is mounted', () => {
  const { result } = renderHook(useNow);
  const initialTime = result.current;

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current - initialTime).toBe(60_000);
});

it('follows the server when the phone clock is an hour slow', () => {
  const { result } = renderHook(useNow);
  const serverTime = Date.now() + 3_600_000;

  act(() => syncClock(serverTime));

  expect(result.current).toBe(serverTime);
});
