import {
  command,
  createError,
  getSentPayloads,
  send,
  startApp,
  startOfflineApp,
} from '@dev/testing/fake-outbox-command';
import { advanceTime, createDeferred } from '@dev/testing/timers';
import fc from 'fast-check';

import { getOwnEntries } from '@/stores/outbox.store';

import { enqueueCommand } from '../outbox';

it('sends five queued entries in order after a restart', async () => {
  const { device } = await startOfflineApp('1', '2', '3', '4', '5');

  await startApp({ device, role: null });

  expect(getSentPayloads()).toEqual(['1', '2', '3', '4', '5']);
  expect(getOwnEntries()).toEqual([]);
});

it('sends an urgent entry first', async () => {
  const { server } = await startOfflineApp('ordinary');
  enqueueCommand(command, 'urgent', { isUrgent: true });

  await server.setNetwork('online');
  await advanceTime();

  expect(getSentPayloads()).toEqual(['urgent', 'ordinary']);
});

it('sends an urgent entry while an ordinary one is stalled', async () => {
  await startApp();
  send.mockReturnValueOnce(createDeferred<string>().promise);
  enqueueCommand(command, 'stalled');

  enqueueCommand(command, 'urgent', { isUrgent: true });

  expect(getSentPayloads()).toEqual(['stalled', 'urgent']);
});

it('delivers every entry exactly once and in order, through faults and restarts', async () => {
  const actions = fc.array(fc.constantFrom('enqueue', 'offline', 'online', 'restart', 'wait'), {
    maxLength: 15,
  });
  const faults = fc.array(fc.constantFrom('none', 'requestLost', 'replyLost'), { maxLength: 8 });

  const property = fc.asyncProperty(actions, faults, async (actionList, faultList) => {
    const { server, device } = await startApp();
    const enqueuedIds: string[] = [];
    const storedIds = new Set<string>();
    const remainingFaults = [...faultList];
    send.mockImplementation(async ({ clientId }) => {
      const fault = remainingFaults.shift() ?? 'none';
      if (fault !== 'requestLost') storedIds.add(clientId);
      if (fault !== 'none') throw createError(0);
      return clientId;
    });

    for (const action of actionList) {
      if (action === 'enqueue') enqueuedIds.push(enqueueCommand(command, 'Towels'));
      else if (action === 'restart') await startApp({ server, device, role: null });
      else if (action === 'wait') await advanceTime(1500);
      else await server.setNetwork(action);
    }
    await server.setNetwork('online');
    await advanceTime(5 * 60_000);

    expect([...storedIds]).toEqual(enqueuedIds);
    expect(getOwnEntries()).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});
