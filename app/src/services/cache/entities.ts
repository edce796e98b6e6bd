import type { Query, QueryKey } from '@tanstack/react-query';

import type { PagedData } from '../api/pagination';
import { queryClient } from './query-client';

export interface VersionedEntity {
  id: string;
  version: number;
}

/** Keeps a late event or reply from overwriting a newer state. */
function pickNewerEntity<Entity extends VersionedEntity>(
  current: Entity | undefined,
  incoming: Entity,
): Entity {
  return current && current.version > incoming.version ? current : incoming;
}

/** Updates `entity` where `items` has it, and else returns `items` as they are. */
function replaceEntity<Entity extends VersionedEntity>(items: Entity[], entity: Entity): Entity[] {
  return items.map((item) => (item.id === entity.id ? pickNewerEntity(item, entity) : item));
}

/** Updates `entity` in `items`, or adds it at the start. */
export function upsertEntity<Entity extends VersionedEntity>(
  items: Entity[],
  entity: Entity,
): Entity[] {
  const isListed = items.some((item) => item.id === entity.id);
  return isListed ? replaceEntity(items, entity) : [entity, ...items];
}

/** Updates `entity` in its page, or adds it at the start of the first page. */
export function upsertPagedEntity<Entity extends VersionedEntity>(
  data: PagedData<Entity>,
  entity: Entity,
): PagedData<Entity> {
  const listedIndex = data.pages.findIndex(({ items }) => items.some(({ id }) => id === entity.id));
  const pageIndex = Math.max(listedIndex, 0);
  const pages = data.pages.map((page, index) =>
    index === pageIndex ? { ...page, items: upsertEntity(page.items, entity) } : page,
  );
  return { ...data, pages };
}

function updateQuery(query: Query, update: (data: unknown) => unknown): void {
  const applyUpdate = (): void => {
    // `setState` leaves the query as stale as it was: one entity has changed, not the whole reply.
    if (query.state.data !== undefined) query.setState({ data: update(query.state.data) });
  };
  applyUpdate();
  // A reply that is in flight may predate the change. Without options, `fetch` joins that call.
  if (query.state.fetchStatus === 'fetching') query.fetch().then(applyUpdate, () => undefined);
}

/**
 * Applies `update` to every cached query whose key starts with `queryKey`. It runs again on a
 * reply that was in flight, so it must be idempotent.
 */
export function updateQueries<Data>(
  queryKey: QueryKey,
  update: (data: Data, queryKey: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery(query, (data) => update(data as Data, query.queryKey));
  }
}

/** Writes `entity` to the query that holds it alone, and creates that query if it is missing. */
export function storeEntity<Entity extends VersionedEntity>(
  queryKey: QueryKey,
  entity: Entity,
): void {
  if (queryClient.getQueryData(queryKey) === undefined) queryClient.setQueryData(queryKey, entity);
  const query = queryClient.getQueryCache().find({ queryKey, exact: true });
  if (query) updateQuery(query, (current) => pickNewerEntity(current as Entity, entity));
}
