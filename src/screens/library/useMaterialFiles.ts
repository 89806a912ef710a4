import { useState, useSyncExternalStore } from 'react';

import { hasFile } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useStore';
import { getMaterialFiles } from '../../store/materialFiles';
import type { FileState, MaterialFiles } from '../../sync/files';

export function useMaterialFiles(): MaterialFiles {
  const dispatch = useAppDispatch();
  return useState(() => dispatch(getMaterialFiles()))[0];
}

interface FileStatus {
  /** `undefined` for a link. */
  state: FileState | undefined;
  /** From 0 to 1 while the file is being transferred. */
  progress: number | null;
}

export function useFileStatus(material: Material): FileStatus {
  const files = useMaterialFiles();
  const state = useSyncExternalStore(files.subscribe, () =>
    hasFile(material) ? files.getState(material) : undefined,
  );
  const progress = useSyncExternalStore(files.subscribe, () => files.getProgress(material.id));
  return { state, progress };
}
