import { useContext, useId, useLayoutEffect } from 'react';

import { OverlayStackContext } from './overlayContexts';

/** Keeps the calling sheet or menu on the overlay stack while it is mounted. */
export function useOverlayStackEntry() {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useContext(OverlayStackContext);

  useLayoutEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return { overlayId, isTopmost: overlayIds.at(-1) === overlayId };
}

export function useHasOpenOverlay() {
  return useContext(OverlayStackContext).overlayIds.length > 0;
}
