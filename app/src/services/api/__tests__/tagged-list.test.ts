import { fetchTaggedList } from '../tagged-list';

const CACHED = { etag: '"first"', items: ['Kuta Beach'] };

it('keeps the cached list when the server answers 304 to its ETag', async () => {
  const sendCall = jest.fn(async () => ({ response: new Response(null, { status: 304 }) }));

  expect(await fetchTaggedList(CACHED, sendCall)).toBe(CACHED);
  expect(sendCall).toHaveBeenCalledWith({ params: { header: { 'If-None-Match': '"first"' } } });
});

it('takes a changed list with its new ETag', async () => {
  const response = new Response('', { headers: { ETag: '"second"' } });

  const list = await fetchTaggedList(CACHED, async () => ({
    response,
    data: { items: ['Sanur'] },
  }));

  expect(list).toEqual({ etag: '"second"', items: ['Sanur'] });
});
