import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { usePorts } from '../../hooks/usePorts';
import { useIsScreenFocused } from '../../hooks/useScreenContext';
import { useAppDispatch } from '../../hooks/useStore';
import type { PickedFile } from '../../ports/device';
import { PermissionDeniedError } from '../../ports/libraryPorts';
import { RejectedFileError, type FileRejection } from '../../storage/files';
import { addFileMaterial } from '../../store/materials';

export interface FileFailure {
  name: string;
  reason: FileRejection | 'notStored';
}

export type ImportState =
  | { step: 'idle' | 'denied' | 'pickerFailed' }
  | { step: 'importing'; doneCount: number; totalCount: number }
  | { step: 'failed'; failures: FileFailure[] };

export interface FileImport {
  state: ImportState;
  isDragging: boolean;
  importFrom: (pickFiles: () => Promise<PickedFile[]>) => Promise<void>;
  resetState: () => void;
}

interface FileImportHandlers {
  onAdded?: (materialIds: string[]) => void;
  /** Called when every file was added. */
  onSuccess: () => void;
}

const IDLE: ImportState = { step: 'idle' };

/** Adds picked files, and files dropped onto the window, to the library. */
export function useFileImport({ onAdded, onSuccess }: FileImportHandlers): FileImport {
  const dispatch = useAppDispatch();
  const { fileDrop, share } = usePorts();
  const isFocused = useIsScreenFocused();
  const [state, setState] = useState(IDLE);
  const [isDragging, setIsDragging] = useState(false);

  const finishImport = useLatestCallback((materialIds: string[], failures: FileFailure[]): void => {
    if (materialIds.length > 0) onAdded?.(materialIds);
    setState(failures.length > 0 ? { step: 'failed', failures } : IDLE);
    if (failures.length === 0) onSuccess();
  });

  const importFiles = useLatestCallback(async (files: PickedFile[]): Promise<void> => {
    const materialIds: string[] = [];
    const failures: FileFailure[] = [];
    for (const [doneCount, file] of files.entries()) {
      setState({ step: 'importing', doneCount, totalCount: files.length });
      try {
        materialIds.push(await dispatch(addFileMaterial(file)));
      } catch (error) {
        const reason = error instanceof RejectedFileError ? error.reason : 'notStored';
        failures.push({ name: file.name, reason });
      }
    }
    finishImport(materialIds, failures);
    await share.removeTemporaryFiles();
  });

  const importFrom: FileImport['importFrom'] = async (pickFiles) => {
    try {
      const files = await pickFiles();
      if (files.length > 0) await importFiles(files);
    } catch (error) {
      setState({ step: error instanceof PermissionDeniedError ? 'denied' : 'pickerFailed' });
    }
  };

  useEffect(
    () =>
      isFocused
        ? fileDrop.subscribe({ onDragChange: setIsDragging, onDrop: importFiles })
        : undefined,
    [fileDrop, importFiles, isFocused],
  );

  return { state, isDragging, importFrom, resetState: () => setState(IDLE) };
}
