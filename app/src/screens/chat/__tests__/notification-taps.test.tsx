import { createFakeDevice } from '@dev/testing/fake-device';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { STAY_ID } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderApp } from '@dev/testing/render-app';
import { act, waitFor } from '@testing-library/react-native';

import { selectWorkspace, useWorkspaceStore } from '@/stores/workspace.store';

const THREAD_ROUTE = { name: 'ChatThread', params: { threadId: STAY_ID } };

it.each([
  ['guest', { kind: 'chat_message' }],
  ['staff', { kind: 'chat_message', propertyId: PROPERTY_ID }],
  ['manager', { kind: 'chat_unanswered', propertyId: PROPERTY_ID }],
  ['agent', { kind: 'chat_urgent' }],
] as const)('opens the thread from a cold start for the role %s', async (role, data) => {
  const device = createFakeDevice();
  jest
    .mocked(device.notifications.consumeColdStartTap)
    .mockReturnValueOnce({ ...data, threadId: STAY_ID });

  await renderApp({ role, device });

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(THREAD_ROUTE));
});

it('switches to the property that a staff notification names', async () => {
  const { device } = await renderApp({ role: 'staff' });
  await act(async () => selectWorkspace({ type: 'guest' }));

  await act(async () =>
    device.tapNotification({ kind: 'chat_message', threadId: STAY_ID, propertyId: PROPERTY_ID }),
  );

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(THREAD_ROUTE));
  expect(useWorkspaceStore.getState().workspaceId).toBe(PROPERTY_ID);
});
