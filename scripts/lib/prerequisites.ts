import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { exitWithMessage, SERVER_DIRECTORY } from './commands';

export function requireServerPackages(): void {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import tamiu, asyncpg'], {
    cwd: SERVER_DIRECTORY,
  });
  if (error) exitWithMessage('Poetry is not installed: run `pipx install poetry`.');
  if (status !== 0) {
    exitWithMessage("The server's packages are not installed: run `poetry -C server install`.");
  }
}

export async function requireFreePort(port: number, settingName: string): Promise<void> {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    exitWithMessage(`Port ${port} is in use: stop what uses it, or set ${settingName} to another.`);
  }
  await once(probe.close(), 'close');
}
