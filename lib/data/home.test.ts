import { QueryClient } from '@tanstack/react-query';

import { prefetchHomeQueries } from '@/lib/data/home';

function buildContext(read: () => Promise<never>) {
  return { records: { read }, queryClient: new QueryClient() };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('resolves when the reads fail', async () => {
  const context = buildContext(() => Promise.reject(new Error('disk I/O error')));

  await expect(prefetchHomeQueries(context)).resolves.toBeUndefined();
});

it('resolves after one second when the reads have not ended', async () => {
  const prefetch = prefetchHomeQueries(buildContext(() => new Promise(() => undefined)));

  jest.advanceTimersByTime(1_000);

  await expect(prefetch).resolves.toBeUndefined();
});
