import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from './types';

// Android rejects both calls once the activity is destroyed, when no screen is left to keep on.
function ignoreMissingActivity(): void {}

export const keepAwake: KeepAwakeAdapter = {
  acquireLock() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};
