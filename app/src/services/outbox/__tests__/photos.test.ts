import {
  command,
  createError,
  send,
  startApp,
  startOfflineApp,
} from '@dev/testing/fake-outbox-command';
import { advanceTime } from '@dev/testing/timers';

import { ApiError } from '@/services/api/errors';
import { getOwnEntries } from '@/stores/outbox.store';

import { enqueueCommand, removeEntry, retryEntry } from '../outbox';

it('uploads a photo once, however often its entry is retried', async () => {
  const { server } = await startApp();
  send.mockRejectedValueOnce(createError(503));

  enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });
  await advanceTime(1000);

  expect(send.mock.calls.map(([entry]) => entry.photoId)).toEqual(['photo-1', 'photo-1']);
  expect(server.getRequests('post', '/api/v1/photos')).toHaveLength(1);
});

it('uploads a photo again when the server no longer has it', async () => {
  const { server } = await startApp();
  const fields = [{ field: 'photoId', message: 'Gone.' }];
  send.mockRejectedValueOnce(
    new ApiError(422, { code: 'invalid_fields', message: 'Gone.', fields, current: null }),
  );
  const clientId = enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });
  await advanceTime();

  retryEntry(clientId);
  await advanceTime();

  expect(server.getRequests('post', '/api/v1/photos')).toHaveLength(2);
});

it('deletes the photo file of a removed entry', async () => {
  const { device } = await startOfflineApp();
  const clientId = enqueueCommand(command, 'Leak', { photoFileName: 'leak.jpg' });

  await removeEntry(clientId);

  expect(getOwnEntries()).toEqual([]);
  expect(device.photos.deletePersistedPhoto).toHaveBeenCalledWith('leak.jpg');
});
