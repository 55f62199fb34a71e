import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectFirstSyncProgress } from '../../store/sync/progressSelectors';

const BANNER_DELAY_MS = 700;

/** Returns the first sync's progress once it has lasted a moment, so that a fast one moves nothing. */
export function useSlowFirstSyncProgress() {
  const progress = useSelector(selectFirstSyncProgress, shallowEqual);
  const isInProgress = progress !== null;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isInProgress) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), BANNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isInProgress]);

  return isSlow ? progress : null;
}
