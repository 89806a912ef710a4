import { useState, type ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { LinkForm } from './LinkForm';
import { MaterialSources } from './MaterialSources';
import { useFileImport } from './useFileImport';

interface AddMaterial {
  startAdding: () => void;
  /** The props of the `Sheet` that shows the current step, or `null` if there is none. */
  sheetProps: { title: string; dirty: boolean; onClose: () => void; children: ReactElement } | null;
}

/** The steps of adding materials. Dragging files over the window starts them too. */
export function useAddMaterial(onAdded?: (materialIds: string[]) => void): AddMaterial {
  const { t } = useTranslation('library');
  const [step, setStep] = useState<'sources' | 'link' | null>(null);
  const [isDirty, setIsDirty] = useState(false);
  const fileImport = useFileImport({
    onAdded,
    onSuccess: () => setStep(step === 'link' ? step : null),
  });

  const closeSheet = (): void => {
    setStep(null);
    fileImport.resetState();
  };

  const finishLink = (materialId: string): void => {
    closeSheet();
    onAdded?.([materialId]);
  };

  const isActive = step !== null || fileImport.isDragging || fileImport.state.step !== 'idle';
  const children =
    step === 'link' ? (
      <LinkForm onSaved={finishLink} onDirtyChange={setIsDirty} />
    ) : (
      <MaterialSources fileImport={fileImport} onChooseLink={() => setStep('link')} />
    );
  const title = t(step === 'link' ? 'add.link' : 'addMaterial');

  return {
    startAdding: () => setStep('sources'),
    sheetProps: isActive ? { title, dirty: isDirty, onClose: closeSheet, children } : null,
  };
}
