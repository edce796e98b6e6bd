import { startTestServices, type TestRuntime } from '@dev/testing/test-runtime';
import { advanceTime } from '@dev/testing/timers';
import type { QueryMeta } from '@tanstack/react-query';

import { ApiError } from '@/services/api/errors';
import { signOut } from '@/services/session';

import { queryClient } from '../query-client';

const QUERY_KEY = ['menu'];

async function startWithQuery(meta?: QueryMeta) {
  const runtime = await startTestServices();
  await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn: () => 'Nasi Goreng', meta });
  await advanceTime(1000);
  return runtime;
}

async function failRefetch(status: number) {
  const error = new ApiError(status, {
    code: 'failed',
    message: 'Failed.',
    fields: [],
    current: null,
  });
  await queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Promise.reject(error),
    staleTime: 0,
    retry: false,
  });
  await advanceTime(1000);
}

async function getDataAfterRestart({ device }: TestRuntime) {
  await startTestServices({ device, role: null });
  return queryClient.getQueryData(QUERY_KEY);
}

it('restores a query a week later', async () => {
  const runtime = await startWithQuery();
  jest.setSystemTime(Date.now() + 7 * 86_400_000);

  expect(await getDataAfterRestart(runtime)).toBe('Nasi Goreng');
});

it('keeps the data of a query whose refetch failed', async () => {
  const runtime = await startWithQuery();
  await failRefetch(503);

  expect(await getDataAfterRestart(runtime)).toBe('Nasi Goreng');
});

it('drops the data of a query that now answers 404', async () => {
  const runtime = await startWithQuery();
  await failRefetch(404);

  expect(await getDataAfterRestart(runtime)).toBeUndefined();
});

it('does not store a memory-only query', async () => {
  expect(await getDataAfterRestart(await startWithQuery({ isMemoryOnly: true }))).toBeUndefined();
});

it('erases a private query at sign-out', async () => {
  const runtime = await startWithQuery();
  signOut();

  expect(await getDataAfterRestart(runtime)).toBeUndefined();
});

it('keeps a restored public query after sign-out', async () => {
  const runtime = await startWithQuery({ isPublic: true });
  await getDataAfterRestart(runtime);
  signOut();
  await advanceTime(1000);

  expect(await getDataAfterRestart(runtime)).toBe('Nasi Goreng');
});

it('drops a cache of another format version', async () => {
  const runtime = await startWithQuery();
  const storage = runtime.device.keyValueStorage;
  const stored = JSON.parse(storage.getItem('cache.private')!);
  storage.setItem('cache.private', JSON.stringify({ ...stored, buster: '0' }));

  expect(await getDataAfterRestart(runtime)).toBeUndefined();
});
