import { openQueryCache } from '@/lib/data/query-cache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('leaves the largest query out of a cache that is too large to store', async () => {
  const { queryClient } = await openQueryCache('alex');
  queryClient.setQueryData(['feed'], 'x'.repeat(700_000));
  queryClient.setQueryData(['draft'], 'See you at 8:40');
  await jest.runAllTimersAsync();

  const restored = await openQueryCache('alex');

  expect(restored.queryClient.getQueriesData({})).toEqual([[['draft'], 'See you at 8:40']]);
});

it('restores nothing after the cache is erased', async () => {
  const { queryClient, eraseQueryCache } = await openQueryCache('robin');
  queryClient.setQueryData(['draft'], 'See you at 8:40');
  await eraseQueryCache({ keepsUnsentText: false });
  await jest.runAllTimersAsync();

  const restored = await openQueryCache('robin');

  expect(restored.queryClient.getQueriesData({})).toEqual([]);
});

it('restores only the unsent text after a sign-out', async () => {
  const { queryClient, eraseQueryCache } = await openQueryCache('sam');
  queryClient.setQueryData(['feed'], 'A shared round');
  queryClient.setQueryData(['unsent-messages'], 'See you at 8:40');
  await eraseQueryCache({ keepsUnsentText: true });
  await jest.runAllTimersAsync();

  const restored = await openQueryCache('sam');

  expect(restored.queryClient.getQueriesData({})).toEqual([
    [['unsent-messages'], 'See you at 8:40'],
  ]);
});
