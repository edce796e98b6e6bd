import { onlineManager } from '@tanstack/react-query';

import type { Language } from '@/i18n';
import type { Runtime } from '@/services/runtime';
import { setRuntime } from '@/services/runtime';
import { storeSession } from '@/services/session';
import { startServices } from '@/services/start-services';
import { setIntent } from '@/stores/intent.store';
import { loadStores } from '@/stores/persisted-store';
import { setLanguage } from '@/stores/preferences.store';
import type { Profile } from '@/stores/session.store';
import type { Role } from '@/stores/workspace.store';

import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeServer, type FakeServer } from './fake-server';
import { buildProfile, seedProfile, SESSION_TOKEN } from './fixtures/accounts';

export const API_URL = 'http://api.test';

export interface TestOptions {
  /** Who is signed in: a guest by default. With null, the device's storage decides. */
  role?: Role | null;
  /** Replaces the default profile of `role`. */
  profile?: Profile;
  language?: Language;
  server?: FakeServer;
  device?: FakeDevice;
}

export interface TestRuntime extends Runtime {
  server: FakeServer;
  device: FakeDevice;
}

/** Prepares a phone's storage as an earlier sign-in would have left it. */
export async function createTestRuntime({
  role = 'guest',
  profile = role ? buildProfile(role) : undefined,
  language,
  server = createFakeServer(),
  device = createFakeDevice(),
}: TestOptions = {}): Promise<TestRuntime> {
  const runtime = { server, device, transport: server, config: { apiUrl: API_URL } };
  setRuntime(runtime);
  loadStores();
  setIntent(null);
  onlineManager.setOnline(server.networkState !== 'offline');
  if (language) setLanguage(language);
  if (profile) {
    seedProfile(server, profile);
    await storeSession(SESSION_TOKEN, profile);
  }
  return runtime;
}

let stopServices: (() => void) | undefined;

afterEach(() => stopServices?.());

/** Starts the services without a screen. A second call restarts them, as a relaunch does. */
export async function startTestServices(options?: TestOptions): Promise<TestRuntime> {
  stopServices?.();
  const runtime = await createTestRuntime(options);
  const stop = await startServices(runtime);
  stopServices = () => {
    stopServices = undefined;
    stop();
  };
  return runtime;
}
