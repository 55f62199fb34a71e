import { createContext, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { deleteUnreferencedPhotos } from '../../store/photos/photoThunks';

/** The Set of the ids of the photos picked in the enclosing modal. */
export const DraftPhotoIdsContext = createContext(null);

/** On unmount, deletes the picked photos that no record refers to, so a cancelled form leaves no files. */
export function DraftPhotosProvider({ children }) {
  const dispatch = useDispatch();
  const [photoIds] = useState(() => new Set());

  useEffect(() => {
    return () => {
      dispatch(deleteUnreferencedPhotos([...photoIds]));
    };
  }, [dispatch, photoIds]);

  return <DraftPhotoIdsContext value={photoIds}>{children}</DraftPhotoIdsContext>;
}
