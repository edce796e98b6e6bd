// Exports the iOS and Android bundles, and fails if either holds anything from a dev directory.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import accounts from '../server/dev/accounts.json';
import { APP_DIRECTORY, exitWithMessage, EXPO_OFFLINE_ENV, runCommand } from './lib/commands';

const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/?((app|server)\/)?dev\//;

function readBundleFile(platform: string, extension: string): string {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) exitWithMessage(`No ${extension} file exists in ${directory}.`);
  return readFileSync(path.join(directory, fileName), 'utf8');
}

function checkBundle(platform: string): void {
  const { sources } = JSON.parse(readBundleFile(platform, '.map')) as { sources: string[] };
  // Proves that source paths have the form that DEV_SOURCE_PATTERN expects.
  if (!sources.includes('/app/index.ts')) {
    exitWithMessage(`The ${platform} source map does not list /app/index.ts.`);
  }
  const code = readBundleFile(platform, '.js');
  const leaks = [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    ...accounts
      .flatMap(({ email, password }) => [email, password])
      .filter((text) => code.includes(text)),
  ];
  if (leaks.length > 0) exitWithMessage(`The ${platform} bundle holds ${leaks.join(', ')}.`);
  console.log(`The ${platform} bundle has ${sources.length} modules and nothing from dev/.`);
}

runCommand(
  'expo',
  ['export', '--source-maps', '--no-bytecode', ...PLATFORMS.flatMap((name) => ['-p', name])],
  APP_DIRECTORY,
  { ...EXPO_OFFLINE_ENV, API_URL: 'https://api.example.com' },
);
PLATFORMS.forEach(checkBundle);
