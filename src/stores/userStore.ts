import { create, createStore, useStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import type { KeyValueStorage } from '../services/device/types';

interface UserStoreOptions<State, Persisted> extends Pick<
  PersistOptions<State, Persisted>,
  'partialize' | 'migrate' | 'merge'
> {
  /** Prefix of the storage key; the user ID follows it. */
  name: string;
  /** Format version. Stored state of another version is passed to `migrate`. */
  version: number;
}

export interface UserStore<State> {
  /** Subscribes a signed-in component to the current user's state. */
  <Slice>(selector: (state: State) => Slice): Slice;
  /** Returns the current user's store. Hold on to it across an `await`: it stays bound to that user. */
  getStore: () => StoreApi<State>;
  /** Subscribes a component to whether the latest write to storage failed, as on a full disk. */
  useHasWriteFailed: () => boolean;
  /** Resolves to a new store with the stored state of `userId`, as after a restart. */
  load: (userId: string, storage: KeyValueStorage) => Promise<StoreApi<State>>;
}

const activators: ((userId: string, storage: KeyValueStorage) => Promise<void>)[] = [];

/** Refuses writes after a failed read, which would replace the unread value with the initial state. */
function protectUnreadValue(storage: KeyValueStorage): KeyValueStorage {
  let hasReadFailed = false;
  return {
    getItem: (key) =>
      storage.getItem(key).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      }),
    removeItem: (key) => storage.removeItem(key),
    setItem: (key, value) =>
      hasReadFailed
        ? Promise.reject(new Error(`Key "${key}" is not written because reading it failed.`))
        : storage.setItem(key, value),
  };
}

/**
 * Defines a zustand store with one persisted instance per user, which survives restart and sign-out.
 * Call it at module level: every store is hydrated before the first signed-in render.
 */
export function createUserStore<State, Persisted = State>(
  { name, ...persistOptions }: UserStoreOptions<State, Persisted>,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): UserStore<State> {
  // A user who signs in again gets the same instance, since work in flight may still be writing to it.
  const instances = new WeakMap<KeyValueStorage, Map<string, StoreApi<State>>>();
  let activeStore: StoreApi<State> | null = null;
  const useWriteFailure = create(() => false);

  /** A caller that awaits a failed write still gets its rejection; one that does not causes no unhandled rejection. */
  function observeWrites(storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem(key, value) {
        const write = storage.setItem(key, value);
        write.then(
          () => useWriteFailure.setState(false),
          () => useWriteFailure.setState(true),
        );
        return write;
      },
    };
  }

  async function load(userId: string, storage: KeyValueStorage): Promise<StoreApi<State>> {
    const store = createStore<State>()(
      persist(initializer, {
        ...persistOptions,
        name: `${name}.${userId}`,
        storage: createJSONStorage<Persisted>(() => observeWrites(protectUnreadValue(storage))),
        skipHydration: true,
      }),
    );
    await store.persist.rehydrate();
    return store;
  }

  function getStore(): StoreApi<State> {
    if (activeStore === null) {
      throw new Error(`User store "${name}" was read before activateUserStores resolved.`);
    }
    return activeStore;
  }

  function useUserStore<Slice>(selector: (state: State) => Slice): Slice {
    return useStore(getStore(), selector);
  }

  activators.push(async (userId, storage) => {
    useWriteFailure.setState(false);
    const storesByUserId = instances.get(storage) ?? new Map<string, StoreApi<State>>();
    activeStore = storesByUserId.get(userId) ?? (await load(userId, storage));
    instances.set(storage, storesByUserId.set(userId, activeStore));
  });

  return Object.assign(useUserStore, { getStore, load, useHasWriteFailed: () => useWriteFailure() });
}

/** Points every user store at the hydrated instance of `userId`. */
export async function activateUserStores(userId: string, storage: KeyValueStorage): Promise<void> {
  await Promise.all(activators.map((activate) => activate(userId, storage)));
}
