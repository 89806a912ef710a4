import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Calls `saveInput` if a sheet unmounts without being closed, as on auto-lock or the browser's Back.
 * `saveInput` must queue its write synchronously. Returns the function that closes the sheet.
 */
export function useSaveOnInterruption(saveInput: () => unknown, onClose: () => void): () => void {
  const isClosed = useRef(false);
  const handleUnmount = useLatestCallback((): void => {
    if (!isClosed.current) saveInput();
  });
  useEffect(() => handleUnmount, [handleUnmount]);

  return useLatestCallback(() => {
    isClosed.current = true;
    onClose();
  });
}
