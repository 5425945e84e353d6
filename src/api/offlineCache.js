import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey } from '@tanstack/react-query';
import { version } from '../../package.json';
import { getMemberKey } from '../services/storage';
import { selectMemberId } from '../store/session';
import { CURRENT_MEMBER_KEY } from './currentMember';
import { OFFLINE_COPY } from './queryOptions';

const MAX_OFFLINE_PAGES = 2;
// Android cannot read a stored value over 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 650_000;

function truncatePages(data) {
  if (!data.pages) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_OFFLINE_PAGES),
    pageParams: data.pageParams.slice(0, MAX_OFFLINE_PAGES),
  };
}

/** JSON would drop an error's message and getters, and the query refetches after a restart. */
function omitError(query) {
  return {
    ...query,
    state: { ...query.state, error: null, status: 'success' },
  };
}

/** Serializes the current member, then the most recently updated queries that fit. */
export function serializeCache(cache) {
  const getPriority = query =>
    query.queryHash === hashKey(CURRENT_MEMBER_KEY)
      ? Infinity
      : query.state.dataUpdatedAt;
  const sortedQueries = cache.clientState.queries
    .map(omitError)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const queries = [];
  let characterCount = 0;
  for (const query of sortedQueries) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CACHE_CHARACTERS) {
      characterCount += queryLength;
      queries.push(query);
    }
  }
  return JSON.stringify({
    ...cache,
    clientState: { ...cache.clientState, queries },
  });
}

export function createPersistOptions(memberId, store) {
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
      serialize: serializeCache,
      key: getMemberKey(memberId, 'queries'),
    }),
    maxAge: Infinity,
    // Another app version can expect other response shapes.
    buster: version,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.hasOfflineCopy &&
        query.state.data !== undefined &&
        !query.state.error?.isUnavailable,
      shouldDehydrateMutation: () => false,
      serializeData: truncatePages,
    },
    hydrateOptions: { defaultOptions: { queries: OFFLINE_COPY } },
  };
}
