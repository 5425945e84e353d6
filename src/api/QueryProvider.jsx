import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { createPersistOptions } from './offlineCache';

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
