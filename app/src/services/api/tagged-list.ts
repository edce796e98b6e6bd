export interface TaggedList<Item> {
  etag: string;
  items: Item[];
}

type ListCall<Item> = (options: {
  params: { header: { 'If-None-Match': string } };
}) => Promise<{ data?: { items: Item[] }; response: Response }>;

/** Revalidates `cached` by its ETag, so that an unchanged list is not downloaded again. */
export async function fetchTaggedList<Item>(
  cached: TaggedList<Item> | undefined,
  sendCall: ListCall<Item>,
): Promise<TaggedList<Item>> {
  const { data, response } = await sendCall({
    params: { header: { 'If-None-Match': cached?.etag ?? '' } },
  });
  if (cached && response.status === 304) return cached;
  return { etag: response.headers.get('ETag') ?? '', items: data?.items ?? [] };
}
