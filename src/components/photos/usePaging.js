import { useRef, useState } from 'react';

/** Returns the visible `pageIndex` and the props of a horizontally paging FlatList of ids. */
export function usePaging(pageWidth, initialIndex = 0) {
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const listRef = useRef(null);

  const listProps = {
    ref: listRef,
    horizontal: true,
    pagingEnabled: true,
    showsHorizontalScrollIndicator: false,
    // Only the visible full-size image and its neighbors are decoded.
    initialNumToRender: 1,
    windowSize: 3,
    initialScrollIndex: initialIndex,
    keyExtractor: (id) => id,
    getItemLayout: (ids, index) => ({ index, length: pageWidth, offset: pageWidth * index }),
    // Stays on the same page when an iPad rotates.
    onLayout: () =>
      listRef.current.scrollToOffset({ offset: pageWidth * pageIndex, animated: false }),
    onScroll: ({ nativeEvent }) =>
      setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth)),
  };
  return { pageIndex, listProps };
}
