import { createFakeDevice } from '@dev/testing/fake-device';
import { createTestRuntime } from '@dev/testing/test-runtime';

import { useCartStore } from '../cart.store';
import { getDraft } from '../chat-drafts.store';

const CART = {
  quantities: { 'light-bulb': 2 },
  note: 'The tap leaks',
  preferredAt: '2027-01-11T02:00:00.000Z',
  replacedClientId: null,
};

async function loadVersion1(statesByKey: Record<string, object>) {
  const device = createFakeDevice();
  for (const [key, state] of Object.entries(statesByKey)) {
    device.keyValueStorage.setItem(key, JSON.stringify({ version: 1, state }));
  }
  await createTestRuntime({ device, role: null });
}

it('opens a chat draft of version 1', async () => {
  const draft = { body: 'On our way', translations: { en: 'On our way', id: 'Segera' } };

  await loadVersion1({ 'user.chatDrafts': { drafts: { 'thread-1': draft } } });

  expect(getDraft('thread-1')).toEqual({ ...draft, photoFileName: null });
});

it('opens a cart of version 1', async () => {
  await loadVersion1({ 'user.cart': { carts: { 'stay-1:maintenance': CART } } });

  expect(useCartStore.getState().carts).toEqual({
    'stay-1:maintenance': { ...CART, photoFileName: null },
  });
});

it('gives a cart of version 1 the photo of the order that it replaces', async () => {
  await loadVersion1({
    'device.outbox': { entries: [{ clientId: 'client-1', photoFileName: 'leak.jpg' }] },
    'user.cart': { carts: { 'stay-1:maintenance': { ...CART, replacedClientId: 'client-1' } } },
  });

  expect(useCartStore.getState().carts['stay-1:maintenance']?.photoFileName).toBe('leak.jpg');
});
