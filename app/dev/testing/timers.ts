import { setImmediate } from 'node:timers/promises';

import { act } from '@testing-library/react-native';

/** Advances the fake clock, and lets the replies of the in-memory server arrive. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(async () => {
    await setImmediate();
    await jest.advanceTimersByTimeAsync(durationMs);
    await setImmediate();
  });
}

/** A promise that the test resolves, to hold a reply back. */
export function createDeferred<Value>(): {
  promise: Promise<Value>;
  resolve: (value: Value) => void;
} {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
