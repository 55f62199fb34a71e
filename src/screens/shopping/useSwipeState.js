import { useCallback, useRef, useState } from 'react';

/**
 * Tracks whether a row's swipe actions are showing. Spread `swipeableProps` on its Swipeable.
 *
 * @param {object} lastSwipedRef Shared by the rows of a list, so that one row is open at a time.
 */
export function useSwipeState(lastSwipedRef) {
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  // Swipeable rebuilds its gestures whenever one of these callbacks changes.
  const close = useCallback(() => swipeableRef.current?.close(), []);
  const handleClose = useCallback(() => setIsOpen(false), []);
  const handleDragStart = useCallback(() => {
    if (lastSwipedRef.current?.close !== close) {
      lastSwipedRef.current?.close();
    }
    lastSwipedRef.current = { close };
    setIsOpen(true);
  }, [lastSwipedRef, close]);

  return {
    isOpen,
    close,
    swipeableProps: {
      ref: swipeableRef,
      onSwipeableOpenStartDrag: handleDragStart,
      onSwipeableClose: handleClose,
    },
  };
}
