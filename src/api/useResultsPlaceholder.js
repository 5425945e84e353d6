import { useIsOnline } from '../hooks/useIsOnline';

function keepPreviousItems(previousData) {
  return previousData?.pages[0].items.length > 0 ? previousData : undefined;
}

/** Returns the `placeholderData` that keeps a list's previous results while a new search loads. */
export function useResultsPlaceholder() {
  // Offline, the previous items would stay on screen as if they were the results.
  return useIsOnline() ? keepPreviousItems : undefined;
}
