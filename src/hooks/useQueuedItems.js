import { shallowEqual, useSelector } from 'react-redux';
import { selectQueuedItems } from '../store/offlineQueue';

/** Returns the queued items that pass `isIncluded`, from one collaboration or from all. */
export function useQueuedItems(isIncluded, collaborationId) {
  return useSelector(
    state =>
      selectQueuedItems(state).filter(
        item =>
          isIncluded(item) &&
          (!collaborationId ||
            item.payload.collaborationId === collaborationId),
      ),
    shallowEqual,
  );
}
