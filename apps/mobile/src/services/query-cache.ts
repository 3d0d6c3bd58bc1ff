import { MINUTE_MS } from '@catkin/core/time/instants';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { Device } from '../platform/device';

/** Change it when a cached reply changes shape; the cache is then fetched anew. */
const CACHE_FORMAT = '1';
const SAVE_THROTTLE_MS = 100;

declare module '@tanstack/react-query' {
  interface Register {
    /** A query that says how long its data is worth keeping is kept across restarts. */
    queryMeta: { keepMs: number };
  }
}

export interface AccountCache {
  queries: QueryClient;
  /** Empties it, in memory and on the phone. */
  discard(): Promise<void>;
}

export async function openQueryCache({ cache, clock }: Device, userId: string): Promise<AccountCache> {
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 5 * MINUTE_MS },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: `catkin.cache.${userId}`,
    throttleTime: SAVE_THROTTLE_MS,
    storage: {
      getItem: (key) => cache.getItem(key),
      // A throttled save can come after the cache has been discarded.
      setItem: async (key, value) => isOpen && cache.setItem(key, value),
      removeItem: (key) => cache.removeItem(key),
    },
  });
  // By default only a query whose last fetch succeeded is kept, so one failed refresh would lose its data.
  const shouldDehydrateQuery = ({ state, meta }: Query): boolean =>
    state.data !== undefined && meta !== undefined && clock.now() - state.dataUpdatedAt < meta.keepMs;
  const persistence = { queryClient: queries, persister, buster: CACHE_FORMAT };

  // An unreadable cache is removed and fetched anew.
  await persistQueryClientRestore({ ...persistence, maxAge: Infinity }).catch(console.warn);
  const stopSaving = queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta) return;
    void persistQueryClientSave({ ...persistence, dehydrateOptions: { shouldDehydrateQuery } });
  });

  return {
    queries,
    async discard() {
      isOpen = false;
      stopSaving();
      queries.clear();
      await persister.removeClient();
    },
  };
}
