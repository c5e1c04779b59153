import { openQueryCache } from '@/lib/data/query-cache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('leaves the largest query out of a cache that is too large to store', async () => {
  const { queryClient } = await openQueryCache('alex');
  queryClient.setQueryData(['feed'], 'x'.repeat(700_000));
  queryClient.setQueryData(['profile'], 'Robin Shaw');
  await jest.runAllTimersAsync();

  const restored = await openQueryCache('alex');

  expect(restored.queryClient.getQueriesData({})).toEqual([[['profile'], 'Robin Shaw']]);
});

it('restores nothing after the cache is erased', async () => {
  const { queryClient, eraseQueryCache } = await openQueryCache('robin');
  queryClient.setQueryData(['profile'], 'Robin Shaw');
  await eraseQueryCache();
  await jest.runAllTimersAsync();

  const restored = await openQueryCache('robin');

  expect(restored.queryClient.getQueriesData({})).toEqual([]);
});
