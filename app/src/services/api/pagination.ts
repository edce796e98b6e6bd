import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

/** The largest `limit` that the server accepts. */
export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageFetcher<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

/** What the cache holds for a paged query. */
export type PagedData<Item> = InfiniteData<Page<Item>>;

function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Options for `useInfiniteQuery` over a cursor list. The query's `data` is the flat item array. */
export function getPagedQueryOptions<Item>(queryKey: QueryKey, fetchPage: PageFetcher<Item>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
  });
}

/** Follows the cursors to the end, for a list that a screen needs whole. */
export async function fetchAllPages<Item>(fetchPage: PageFetcher<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
