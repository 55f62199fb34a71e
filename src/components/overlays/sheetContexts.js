import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** Passes `{ title, onClose }` to SheetHeader, which the library renders without our props. */
export const SheetHeaderContext = createContext(null);
