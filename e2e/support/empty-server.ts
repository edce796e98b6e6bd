import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { SERVER_DIRECTORY } from '../../scripts/lib/commands';
import { test as base } from './fixtures';

interface EmptyServer {
  /** Runs the `tamiu` command against the server's database. */
  runCommand(args: string[]): Promise<unknown>;
  /** Opens the app, signed out, on a phone of its own. */
  openApp(path?: string): Promise<Page>;
}

/** Adds the production entry on an empty database, with no demo data and no stand-in. */
export const test = base.extend<{ emptyServer: EmptyServer }>({
  emptyServer: async ({ openApp }, use) => {
    const server = spawn('poetry', ['run', 'python', '-m', 'dev.empty_server'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exit = once(server, 'exit');
    const [firstLine] = await once(createInterface(server.stdout), 'line');
    const { apiUrl, databaseUrl }: { apiUrl: string; databaseUrl: string } = JSON.parse(firstLine);

    await use({
      runCommand: (args) =>
        promisify(execFile)('poetry', ['run', 'tamiu', ...args], {
          cwd: SERVER_DIRECTORY,
          env: { ...process.env, DATABASE_URL: databaseUrl },
        }),
      openApp: (path) =>
        openApp(null, {
          path,
          beforeLoad: (page) => page.addInitScript((url) => (window.previewApiUrl = url), apiUrl),
        }),
    });

    server.stdin.end();
    await exit;
  },
});
