import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { version } from '../../package.json';
import { getMemberKey } from '../services/storage';
import { selectMemberId } from '../store/session';
import { OFFLINE_COPY } from './queryOptions';

const MAX_OFFLINE_PAGES = 2;

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => error.isRetryable && failureCount < 1,
      },
      // An offline mutation fails at once instead of waiting for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}

function truncatePages(data) {
  if (!data.pages) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_OFFLINE_PAGES),
    pageParams: data.pageParams.slice(0, MAX_OFFLINE_PAGES),
  };
}

function createPersistOptions(memberId, store) {
  const storage = {
    getItem: key => AsyncStorage.getItem(key),
    removeItem: key => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can arrive after sign-out has removed the cache.
    setItem: (key, value) =>
      memberId && memberId === selectMemberId(store.getState())
        ? AsyncStorage.setItem(key, value)
        : undefined,
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: getMemberKey(memberId, 'queries'),
    }),
    maxAge: Infinity,
    // Another app version can expect other response shapes.
    buster: version,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.hasOfflineCopy && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: truncatePages,
    },
    hydrateOptions: { defaultOptions: { queries: OFFLINE_COPY } },
  };
}

/** Holds one member's server data. Render it with `key={memberId}`. */
export function QueryProvider({ memberId, children }) {
  const store = useStore();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(memberId, store),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
