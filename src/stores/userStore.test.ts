import { createMemoryStorage } from '../../dev/testing/memoryServices';
import { activateUserStores, createUserStore } from './userStore';

const useDraftStore = createUserStore({ name: 'draft', version: 1 }, () => ({ text: '' }));

async function saveDraft(userId, text) {
  const storage = createMemoryStorage();
  await activateUserStores(userId, storage);
  await useDraftStore.getStore().setState({ text });
  return storage;
}

test('state survives a restart', async () => {
  const storage = await saveDraft('marco', 'Burst pipe');

  const restartedStore = await useDraftStore.load('marco', storage);

  expect(restartedStore.getState()).toEqual({ text: 'Burst pipe' });
});

test('another user starts from the initial state', async () => {
  const storage = await saveDraft('marco', 'Burst pipe');

  await activateUserStores('sara', storage);

  expect(useDraftStore.getStore().getState()).toEqual({ text: '' });
});

test('a write that finishes after an account switch goes to the user who started it', async () => {
  const storage = await saveDraft('marco', 'Burst pipe');
  const firstUserStore = useDraftStore.getStore();
  await activateUserStores('sara', storage);

  firstUserStore.setState({ text: 'Late write' });

  expect(useDraftStore.getStore().getState()).toEqual({ text: '' });
  await activateUserStores('marco', storage);
  expect(useDraftStore.getStore().getState()).toEqual({ text: 'Late write' });
});

test('state that could not be read is not overwritten', async () => {
  const storage = await saveDraft('marco', 'Burst pipe');
  const unreadableStorage = { ...storage, getItem: () => Promise.reject(new Error('I/O error')) };
  const store = await useDraftStore.load('marco', unreadableStorage);

  await expect(store.setState({ text: 'New text' })).rejects.toThrow('reading it failed');

  expect((await useDraftStore.load('marco', storage)).getState()).toEqual({ text: 'Burst pipe' });
});

test('state of an older format version is migrated', async () => {
  const storage = await saveDraft('marco', 'Burst pipe');
  const useNewDraftStore = createUserStore(
    { name: 'draft', version: 2, migrate: (state) => ({ lines: [state.text] }) },
    () => ({ lines: [] }),
  );

  const store = await useNewDraftStore.load('marco', storage);

  expect(store.getState()).toEqual({ lines: ['Burst pipe'] });
});
