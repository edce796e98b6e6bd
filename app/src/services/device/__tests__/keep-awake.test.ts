import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '../keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('releases only its own lock', () => {
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseFirstLock();

  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});
