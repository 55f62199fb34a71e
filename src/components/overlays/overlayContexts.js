import { createContext } from 'react';

/** The `{ x, y, width, height }` of the nearest OverlayProvider, in the coordinates of `measure`. */
export const OverlayFrameContext = createContext(null);

/** `{ overlayIds, setOverlayIds }`: the open sheets and menus, from bottom to top. */
export const OverlayStackContext = createContext(null);
