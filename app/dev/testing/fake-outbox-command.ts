import { ApiError } from '@/services/api/errors';
import { enqueueCommand } from '@/services/outbox/outbox';
import { startOutbox } from '@/services/outbox/sender';
import type { OutboxCommand, OutboxEntry } from '@/services/outbox/types';

import { startTestServices, type TestOptions } from './test-runtime';
import { advanceTime } from './timers';

export const send = jest.fn<Promise<string>, [OutboxEntry<string>]>();
export const command: OutboxCommand<string> = { kind: 'note', confirmAfterMs: 30 * 60_000, send };

export function createError(status: number) {
  return new ApiError(status, {
    code: 'sold_out',
    message: 'Sold out.',
    fields: [],
    current: null,
  });
}

export function getSentPayloads() {
  return send.mock.calls.map(([entry]) => entry.payload);
}

export async function startApp(options?: TestOptions) {
  const runtime = await startTestServices(options);
  await advanceTime();
  startOutbox([command]);
  await advanceTime();
  return runtime;
}

export async function startOfflineApp(...payloads: string[]) {
  const runtime = await startApp();
  await runtime.server.setNetwork('offline');
  for (const payload of payloads) enqueueCommand(command, payload);
  return runtime;
}

beforeEach(() => {
  send.mockReset().mockResolvedValue('entity-1');
});
