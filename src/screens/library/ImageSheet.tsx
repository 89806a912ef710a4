import { encode } from 'base64-arraybuffer';
import { useMemo, type ReactElement } from 'react';
import { Image, useWindowDimensions } from 'react-native';

import { Button, Sheet } from '../../components';
import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import { useTranslation } from '../../i18n/useTranslation';
import type { OpenedImage } from './useOpenMaterial';

/** Shows a photo from memory, so that no decrypted copy is written to the device. */
export function ImageSheet({ title, file, onClose }: OpenedImage): ReactElement {
  const { t } = useTranslation('library');
  const { share } = usePorts();
  const { showError } = useFeedback();
  const { width, height } = useWindowDimensions();
  const source = useMemo(
    () => ({ uri: `data:${file.mimeType};base64,${encode(file.bytes.slice().buffer)}` }),
    [file],
  );
  return (
    <Sheet
      large
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('open.share')}
          onPress={() => share.shareFile(file).catch(() => showError(t('open.failed')))}
        />
      }
    >
      <Image
        accessible
        accessibilityLabel={title}
        source={source}
        resizeMode="contain"
        style={{ height: Math.min(height * 0.62, width * 1.2) }}
      />
    </Sheet>
  );
}
