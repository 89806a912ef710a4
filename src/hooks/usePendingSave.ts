import { useState } from 'react';

import { useSave, type Save } from './useSave';

/** `useSave` for a button that must not be pressed again while its changes are being stored. */
export function usePendingSave(): { save: Save; isSaving: boolean } {
  const save = useSave();
  const [isSaving, setIsSaving] = useState(false);
  return {
    isSaving,
    save: (buildChanges, options) => {
      setIsSaving(true);
      return save(buildChanges, options).finally(() => setIsSaving(false));
    },
  };
}
