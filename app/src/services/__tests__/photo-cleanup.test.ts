import { FAKE_PHOTO, type FakeDevice } from '@dev/testing/fake-device';
import { buildProfile, seedProfile } from '@dev/testing/fixtures/accounts';
import { startTestServices } from '@dev/testing/test-runtime';

import { clearCart, updateCart } from '@/stores/cart.store';
import { updateDraft } from '@/stores/chat-drafts.store';
import { clearSession } from '@/stores/session.store';

import { enqueueCommand } from '../outbox/outbox';
import { signOut, startSession } from '../session';

const CART_ID = { stayId: 'stay-1', category: 'maintenance' } as const;

async function startWithPhoto() {
  const { device, server } = await startTestServices();
  return { device, server, photoFileName: await device.photos.persistPhoto(FAKE_PHOTO.uri) };
}

it('deletes the photo that a draft has replaced', async () => {
  const { device, photoFileName } = await startWithPhoto();
  updateDraft('thread-1', { photoFileName });
  const newFileName = await device.photos.persistPhoto(FAKE_PHOTO.uri);

  updateDraft('thread-1', { photoFileName: newFileName });

  expect(device.photos.listPersistedPhotos()).toEqual([newFileName]);
});

it('keeps a photo that moves from a cart to the outbox', async () => {
  const { device, photoFileName } = await startWithPhoto();
  updateCart(CART_ID, { photoFileName });

  enqueueCommand({ kind: 'note', send: jest.fn() }, 'Leak', { photoFileName });
  clearCart(CART_ID);

  expect(device.photos.listPersistedPhotos()).toEqual([photoFileName]);
});

it('keeps a new photo while another store changes before it is referenced', async () => {
  const { device, photoFileName } = await startWithPhoto();

  updateDraft('thread-1', { body: 'Hello' });

  expect(device.photos.listPersistedPhotos()).toEqual([photoFileName]);
});

it('deletes the photos of drafts at sign-out', async () => {
  const { device, photoFileName } = await startWithPhoto();
  updateCart(CART_ID, { photoFileName });

  signOut();

  expect(device.photos.listPersistedPhotos()).toEqual([]);
});

it('keeps the photo of a draft through an expired session and a restart', async () => {
  const { device, photoFileName } = await startWithPhoto();
  updateDraft('thread-1', { photoFileName });

  clearSession('expired');
  await startTestServices({ device, role: null });

  expect(device.photos.listPersistedPhotos()).toEqual([photoFileName]);
});

it("keeps the photo of an expired session's outbox entry through another user's sign-in", async () => {
  const { device, server, photoFileName } = await startWithPhoto();
  enqueueCommand({ kind: 'note', send: jest.fn() }, 'Leak', { photoFileName });
  clearSession('expired');
  seedProfile(server, buildProfile('guest', { id: 'guest-2' }));

  await startSession({ token: 'second-token' });

  expect(device.photos.listPersistedPhotos()).toEqual([photoFileName]);
});

it('deletes at startup a photo that nothing refers to', async () => {
  const { device } = await startWithPhoto();

  await startTestServices({ device, role: null });

  expect(device.photos.listPersistedPhotos()).toEqual([]);
});

describe('when a photo file cannot be deleted', () => {
  function refuseDeletions(device: FakeDevice) {
    jest.mocked(device.photos.deletePersistedPhoto).mockImplementation(() => {
      throw new Error('Unable to delete file.');
    });
  }

  it('still starts', async () => {
    const { device } = await startWithPhoto();
    refuseDeletions(device);

    await expect(startTestServices({ device, role: null })).resolves.toBeDefined();
  });

  it('still stores the change to the draft', async () => {
    const { device, photoFileName } = await startWithPhoto();
    updateDraft('thread-1', { photoFileName });
    refuseDeletions(device);

    updateDraft('thread-1', { body: 'Hello', photoFileName: null });

    expect(device.keyValueStorage.getItem('user.chatDrafts')).toContain('Hello');
  });
});
