import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Returns a list ref that scrolls to the top when `params` changes or the tab is pressed again. */
export function useResultListRef(params) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [params]);
  return listRef;
}
