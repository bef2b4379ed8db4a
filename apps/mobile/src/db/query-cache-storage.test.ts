import { createTestClock, createTestDatabase } from '@test/database';

import { createQueryCacheStorage, MAX_CACHED_QUERY_COUNT } from './query-cache-storage';

test('evicts the oldest response once the cache is full', async () => {
  const clock = createTestClock();
  const storage = createQueryCacheStorage(await createTestDatabase(clock));

  for (let index = 0; index <= MAX_CACHED_QUERY_COUNT; index += 1) {
    clock.setNow(new Date(index));
    await storage.setItem(`query-${index}`, 'response');
  }

  expect([await storage.getItem('query-0'), await storage.getItem('query-1')]).toEqual([
    undefined,
    'response',
  ]);
});
