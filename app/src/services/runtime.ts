import type { DeviceAdapters } from './device/types';
import type { Transport } from './transport';

export interface AppConfig {
  /** The server's origin, such as `https://api.example.com`. */
  apiUrl: string;
  sentryDsn?: string | null;
}

/** What the entry point hands to `<App>`. Services read it here; components use `useDevice`. */
export interface Runtime {
  device: DeviceAdapters;
  config: AppConfig;
  transport: Transport;
}

let currentRuntime: Runtime | null = null;

export function setRuntime(runtime: Runtime): void {
  currentRuntime = runtime;
}

export function hasRuntime(): boolean {
  return currentRuntime !== null;
}

export function getRuntime(): Runtime {
  if (currentRuntime === null) throw new Error('getRuntime was called before startServices.');
  return currentRuntime;
}
