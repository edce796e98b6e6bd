import { buildPage } from '@dev/testing/fixtures/pages';
import { advanceTime, createDeferred } from '@dev/testing/timers';
import fc from 'fast-check';

import {
  storeEntity,
  updateQueries,
  upsertEntity,
  upsertPagedEntity,
  type VersionedEntity,
} from '../entities';
import { queryClient } from '../query-client';

afterEach(() => queryClient.clear());

it('keeps the highest version of each entity, in whatever order events arrive', () => {
  const entityArbitrary = fc.record({ id: fc.constantFrom('a', 'b', 'c'), version: fc.nat(9) });
  fc.assert(
    fc.property(fc.array(entityArbitrary), (events) => {
      const items = events.reduce<VersionedEntity[]>(upsertEntity, []);

      expect(items).toHaveLength(new Set(events.map(({ id }) => id)).size);
      for (const item of items) {
        const versions = events.filter(({ id }) => id === item.id).map(({ version }) => version);
        expect(item.version).toBe(Math.max(...versions));
      }
    }),
    { seed: 1 },
  );
});

it('updates an entity in the page that holds it', () => {
  const pages = [buildPage([{ id: 'a', version: 1 }]), buildPage([{ id: 'b', version: 1 }])];

  const data = upsertPagedEntity({ pages, pageParams: [] }, { id: 'b', version: 2 });

  expect(data.pages).toEqual([pages[0], buildPage([{ id: 'b', version: 2 }])]);
});

it('ignores a late event for a single entity', () => {
  storeEntity(['entity', 'a'], { id: 'a', version: 3 });
  storeEntity(['entity', 'a'], { id: 'a', version: 2 });

  expect(queryClient.getQueryData(['entity', 'a'])).toEqual({ id: 'a', version: 3 });
});

it('keeps an event that arrives while an older list is being fetched', async () => {
  const reply = createDeferred<VersionedEntity[]>();
  const queryFn = jest.fn(() => reply.promise);
  void queryClient.prefetchQuery({ queryKey: ['list'], queryFn });

  updateQueries<VersionedEntity[]>(['list'], (items) =>
    upsertEntity(items, { id: 'a', version: 1 }),
  );
  reply.resolve([]);
  await advanceTime();

  expect(queryClient.getQueryData(['list'])).toEqual([{ id: 'a', version: 1 }]);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
