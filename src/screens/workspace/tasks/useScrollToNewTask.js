import { useRef } from 'react';

// Scrolling stops this far before the new task, which keeps the To do heading in view.
const SCROLL_MARGIN = 44;

/**
 * After `requestScroll()`, scrolls the list with `listRef` to the row with `newestRowProps`. The
 * position is measured at that row's next layout, so the list must render the row.
 */
export function useScrollToNewTask() {
  const listRef = useRef();
  const rowRef = useRef();
  const isRequestedRef = useRef(false);

  function requestScroll() {
    isRequestedRef.current = true;
  }

  function scrollToRow() {
    if (isRequestedRef.current) {
      isRequestedRef.current = false;
      const scrollView = listRef.current.getScrollResponder();
      rowRef.current.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
        scrollView.scrollTo({ y: y - SCROLL_MARGIN }),
      );
    }
  }

  return {
    listRef,
    newestRowProps: { ref: rowRef, onLayout: scrollToRow },
    requestScroll,
  };
}
