import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../hooks/useServices';

/**
 * Runs one task at a time, and aborts it on unmount. `runTask(task)` calls `task(taskOptions)`,
 * which may resolve to the props of a Notice. `progress` is a ratio, or `null` while there is none.
 *
 * @param {(error: Error) => string} getErrorMessage Words a failure for the owner.
 */
export function useCancellableTask(getErrorMessage) {
  const { crashReporter } = useServices();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [notice, setNotice] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  async function runTask(task) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setNotice(null);
    try {
      setNotice(await task({ signal, onProgress: setProgress }));
    } catch (error) {
      if (!signal.aborted) {
        crashReporter.recordError(error);
        setNotice({ tone: 'error', message: getErrorMessage(error) });
      }
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, notice, runTask, cancelTask: () => controllerRef.current?.abort() };
}
