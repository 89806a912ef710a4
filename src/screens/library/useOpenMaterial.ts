import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { getFileName, parseWebUrl } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import { useIsScreenFocused } from '../../hooks/useScreenContext';
import { useTranslation } from '../../i18n/useTranslation';
import type { OutputFile } from '../../ports/device';
import { RemoteError } from '../../ports/remote';
import { CorruptFileError } from '../../storage/files';
import { MissingFileError } from '../../sync/files';
import { useMaterialFiles } from './useMaterialFiles';

export interface OpenedImage {
  title: string;
  file: OutputFile;
  onClose: () => void;
}

interface MaterialOpener {
  openMaterial: (material: Material) => Promise<void>;
  /** A photo, which the caller shows in an `ImageSheet`. Other materials open outside the app. */
  openedImage: OpenedImage | null;
}

type OpenFailure = 'unavailable' | 'unauthenticated' | 'missing' | 'corrupt' | 'failed';

function getOpenFailure(error: unknown): OpenFailure {
  if (error instanceof MissingFileError) return 'missing';
  if (error instanceof CorruptFileError) return 'corrupt';
  if (!(error instanceof RemoteError)) return 'failed';
  return error.code === 'unauthenticated' ? error.code : 'unavailable';
}

export function useOpenMaterial(): MaterialOpener {
  const { t } = useTranslation('library');
  const { viewer } = usePorts();
  const { showError } = useFeedback();
  const files = useMaterialFiles();
  const isFocused = useIsScreenFocused();
  const [openedImage, setOpenedImage] = useState<OpenedImage | null>(null);
  const latestRequest = useRef<symbol>(null);

  // A download that ends after the user has moved on must not open anything.
  useEffect(
    () => () => {
      latestRequest.current = null;
    },
    [isFocused],
  );

  const openFile = async (material: Material): Promise<void> => {
    const request = Symbol();
    latestRequest.current = request;
    const bytes = await files.readFile(material);
    if (latestRequest.current !== request) return;
    const mimeType = material.mimeType ?? 'application/octet-stream';
    const file = { name: getFileName(material), mimeType, bytes };
    if (mimeType !== 'image/jpeg' && mimeType !== 'image/png') return viewer.openFile(file);
    setOpenedImage({ title: material.title, file, onClose: () => setOpenedImage(null) });
  };

  const openMaterial = useLatestCallback(async (material: Material): Promise<void> => {
    const url = parseWebUrl(material.url ?? '');
    try {
      await (url === null ? openFile(material) : viewer.openUrl(url));
    } catch (error) {
      showError(t(`open.${getOpenFailure(error)}`));
    }
  });

  return { openMaterial, openedImage };
}
