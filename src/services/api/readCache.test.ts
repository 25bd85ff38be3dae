import { createMemoryStorage } from '../../../dev/testing/memoryServices';
import { MAX_CACHE_LENGTH, openReadCache } from './readCache';

async function restoreData(userId, storage, queryKey) {
  await jest.runAllTimersAsync();
  const { queryClient } = await openReadCache(userId, storage);
  return queryClient.getQueryData(queryKey);
}

async function openCache() {
  const storage = createMemoryStorage();
  return { storage, ...(await openReadCache('giulia', storage)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restores data after a restart, however old', async () => {
  const { storage, queryClient } = await openCache();
  queryClient.setQueryData(['jobs'], ['burst pipe']);
  await jest.advanceTimersByTimeAsync(60 * 24 * 3_600_000);

  expect(await restoreData('giulia', storage, ['jobs'])).toEqual(['burst pipe']);
});

test('does not restore the data of another user', async () => {
  const { storage, queryClient } = await openCache();
  queryClient.setQueryData(['jobs'], ['burst pipe']);

  expect(await restoreData('marco', storage, ['jobs'])).toBeUndefined();
});

test('keeps data whose latest refetch failed', async () => {
  const { storage, queryClient } = await openCache();
  queryClient.setQueryData(['jobs'], ['burst pipe']);
  await queryClient.prefetchQuery({ queryKey: ['jobs'], staleTime: 0, queryFn: () => Promise.reject(new Error()) });

  expect(await restoreData('giulia', storage, ['jobs'])).toEqual(['burst pipe']);
});

test('does not store search results', async () => {
  const { storage, queryClient } = await openCache();
  queryClient.setQueryData(['jobs', { search: 'pipe' }], ['burst pipe']);

  expect(await restoreData('giulia', storage, ['jobs', { search: 'pipe' }])).toBeUndefined();
});

test('drops the oldest data when over the size limit', async () => {
  const { storage, queryClient } = await openCache();
  const largeData = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['newer'], largeData, { updatedAt: 2 });
  queryClient.setQueryData(['older'], largeData, { updatedAt: 1 });

  expect(await restoreData('giulia', storage, ['older'])).toBeUndefined();
  expect(await restoreData('giulia', storage, ['newer'])).toHaveLength(largeData.length);
});

test('erase also drops a write that was still throttled', async () => {
  const { storage, queryClient, erase } = await openCache();
  queryClient.setQueryData(['jobs'], ['burst pipe']);

  await erase();
  await jest.runAllTimersAsync();

  expect(await storage.getItem('read-cache.giulia')).toBeNull();
});
