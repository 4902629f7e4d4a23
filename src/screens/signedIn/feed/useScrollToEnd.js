import { useRef } from 'react';

// How long after `scrollToEnd()` the rows that are still being laid out are followed.
const LAYOUT_WINDOW_MS = 1_000;

/** Scrolls a FlatList, which takes `listProps`, to a last row that may not be rendered yet. */
export function useScrollToEnd() {
  const listRef = useRef(null);
  const deadlineRef = useRef(0);

  function scrollToEnd() {
    deadlineRef.current = Date.now() + LAYOUT_WINDOW_MS;
    listRef.current?.scrollToEnd({ animated: false });
  }

  function handleContentSizeChange(_width, height) {
    if (Date.now() < deadlineRef.current) {
      listRef.current.scrollToOffset({ offset: height, animated: false });
    }
  }

  return {
    scrollToEnd,
    listProps: { ref: listRef, onContentSizeChange: handleContentSizeChange },
  };
}
