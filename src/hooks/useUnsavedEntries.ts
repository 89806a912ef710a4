import { useState } from 'react';

import { useUnloadWarning } from './useUnloadWarning';

interface UnsavedEntries<Entry> {
  /** Entries that are being stored, oldest first. */
  pendingEntries: readonly Entry[];
  /** Entries whose save failed, until their target is written again. */
  failedEntries: readonly Entry[];
  /** Lists `entries` as pending while `save` runs, and as failed if it resolves with false. */
  trackEntries: (entries: readonly Entry[], save: () => Promise<boolean>) => Promise<boolean>;
}

/** Tracks input that a screen shows before it is stored. */
export function useUnsavedEntries<Entry>(
  hasSameTarget: (left: Entry, right: Entry) => boolean,
): UnsavedEntries<Entry> {
  const [pendingEntries, setPendingEntries] = useState<readonly Entry[]>([]);
  const [failedEntries, setFailedEntries] = useState<readonly Entry[]>([]);
  useUnloadWarning(pendingEntries.length + failedEntries.length > 0);

  const trackEntries: UnsavedEntries<Entry>['trackEntries'] = async (entries, save) => {
    setPendingEntries((previousEntries) => [...previousEntries, ...entries]);
    const isSaved = await save();
    setPendingEntries((previousEntries) =>
      previousEntries.filter((entry) => !entries.includes(entry)),
    );
    setFailedEntries((previousEntries) => {
      if (isSaved && previousEntries.length === 0) return previousEntries;
      const otherEntries = previousEntries.filter(
        (other) => !entries.some((entry) => hasSameTarget(entry, other)),
      );
      return isSaved ? otherEntries : [...otherEntries, ...entries];
    });
    return isSaved;
  };

  return { pendingEntries, failedEntries, trackEntries };
}
