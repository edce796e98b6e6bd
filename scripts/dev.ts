// Runs the API with the browser preview, or with Metro for a development build (--phone).
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  APP_DIRECTORY,
  exitWithMessage,
  EXPO_OFFLINE_ENV,
  PREVIEW_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './lib/commands';
import { copyMapWorker } from './lib/map-worker';
import { requireFreePort, requireServerPackages } from './lib/prerequisites';

const API_PORT = Number(process.env.PORT ?? 8000);
const APP_PORT = Number(process.env.APP_PORT ?? 8081);
const POLL_INTERVAL_MS = 250;

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

/** Starts a child process. When any child ends, the others are stopped. */
function startChild(
  command: string,
  args: string[],
  cwd: string,
  env: Record<string, string>,
): ChildProcess {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  children.push(child);
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopChildren();
  });
  return child;
}

function startExpo(flags: string[], cwd: string, env: Record<string, string>): ChildProcess {
  const cliPath = require.resolve('expo/bin/cli', { paths: [ROOT_DIRECTORY] });
  const args = [cliPath, 'start', '--port', String(APP_PORT), ...flags];
  return startChild(process.execPath, args, cwd, env);
}

/** Returns false if `child` ends before `url` answers. */
async function waitUntilReady(child: ChildProcess, url: string): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? exitWithMessage("No LAN address: join the phone's Wi-Fi.");
}

async function startDevelopment(isPhone: boolean): Promise<void> {
  requireServerPackages();
  await requireFreePort(APP_PORT, 'APP_PORT');
  await requireFreePort(API_PORT, 'PORT');
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  const host = process.env.HOST ?? (isPhone ? getLanAddress() : '127.0.0.1');
  const apiUrl = `http://${host}:${API_PORT}`;
  console.log('Starting the API. The first run also creates and seeds its database.');
  const server = startChild('poetry', ['run', 'python', '-m', 'dev'], SERVER_DIRECTORY, {
    HOST: host,
    PUBLIC_URL: apiUrl,
  });
  if (!(await waitUntilReady(server, `${apiUrl}/health`))) return;

  if (isPhone) {
    startExpo(['--dev-client'], APP_DIRECTORY, { API_URL: apiUrl });
    return;
  }
  copyMapWorker();
  const previewUrl = `http://localhost:${APP_PORT}`;
  const metro = startExpo(['--localhost'], PREVIEW_DIRECTORY, {
    ...EXPO_OFFLINE_ENV,
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  if (await waitUntilReady(metro, `${previewUrl}/status`)) {
    console.log(`App: ${previewUrl} (the first load bundles the app and takes about a minute)`);
  }
}

void startDevelopment(process.argv.includes('--phone'));
