import { File } from 'expo-file-system';

import { durableStorage } from './durableStorage';

afterEach(() => jest.restoreAllMocks());

test('returns the last value written under a key until it is removed', async () => {
  await durableStorage.setItem('queue:user/1', 'first');
  await durableStorage.setItem('queue:user/1', 'Forlì');
  expect(await durableStorage.getItem('queue:user/1')).toBe('Forlì');

  await durableStorage.removeItem('queue:user/1');
  expect(await durableStorage.getItem('queue:user/1')).toBeNull();
});

test('applies calls that are not awaited in order', async () => {
  const writes = ['1', '2', '3'].map((value) => durableStorage.setItem('order', value));

  expect(await durableStorage.getItem('order')).toBe('3');
  await Promise.all(writes);
});

test('keeps the previous value when a write stops halfway', async () => {
  await durableStorage.setItem('interrupted', 'previous');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    write.call(this, content.slice(0, 2));
    throw new Error('No space left on device');
  });

  await expect(durableStorage.setItem('interrupted', 'next')).rejects.toThrow('No space left');

  expect(await durableStorage.getItem('interrupted')).toBe('previous');
});

test('recovers the new value after a crash between deleting the old file and moving the new one', async () => {
  await durableStorage.setItem('crashed', 'previous');
  const { moveSync } = File.prototype;
  jest
    .spyOn(File.prototype, 'moveSync')
    .mockImplementationOnce(moveSync)
    .mockImplementationOnce((destination) => {
      destination.delete();
      throw new Error('Process killed');
    });

  await expect(durableStorage.setItem('crashed', 'next')).rejects.toThrow('Process killed');

  expect(await durableStorage.getItem('crashed')).toBe('next');
});
