import { useState } from 'react';

import { ImportError, type Sheet } from '../../domain/imports/sheet';
import { useDraftState, type DraftKey } from '../../hooks/useDraft';
import { usePorts } from '../../hooks/usePorts';
import { useTranslation } from '../../i18n/useTranslation';

export interface ImportFile<Content> {
  /** The last file that was read without error. `key` changes with every file. */
  loaded: { key: number; name: string; content: Content } | null;
  isReading: boolean;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
}

/** Lets the user pick a CSV, text or .xlsx file. `parseSheets` may throw an `ImportError`. */
export function useImportFile<Content>(
  draftKey: DraftKey,
  parseSheets: (sheets: [Sheet, ...Sheet[]]) => Content,
): ImportFile<Content> {
  const { t } = useTranslation('imports');
  const { filePicker, share } = usePorts();
  const [loaded, setLoaded] = useDraftState<ImportFile<Content>['loaded']>(draftKey, null);
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const chooseFile = async (): Promise<void> => {
    try {
      const [file] = await filePicker.pickFiles();
      if (!file) return;
      setIsReading(true);
      setErrorMessage(null);
      const { readSheets } = await import('../../domain/imports/readSheets');
      const sheets = await readSheets(file).finally(() => share.removeTemporaryFiles());
      setLoaded({ key: (loaded?.key ?? 0) + 1, name: file.name, content: parseSheets(sheets) });
    } catch (error) {
      setErrorMessage(
        error instanceof ImportError
          ? t(`errors.${error.code}`, { rowNumber: error.rowNumber })
          : t('file.unreadable'),
      );
    } finally {
      setIsReading(false);
    }
  };

  return { loaded, isReading, errorMessage, chooseFile };
}
