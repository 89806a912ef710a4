import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyState, ProgressBar, Row, RowGroup, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { usePorts } from '../../hooks/usePorts';
import { useTranslation } from '../../i18n/useTranslation';
import type { PickedFile } from '../../ports/device';
import { ImportNotices } from './ImportNotices';
import type { FileImport } from './useFileImport';

interface MaterialSourcesProps {
  fileImport: FileImport;
  onChooseLink: () => void;
}

/** The ways of adding a material, or the progress of the files that are being added. */
export function MaterialSources({ fileImport, onChooseLink }: MaterialSourcesProps): ReactElement {
  const { t } = useTranslation('library');
  const { camera, clock, filePicker } = usePorts();
  const { formatDateTime } = useFormat();
  const canDrop = useIsWide() && Platform.OS === 'web';
  const { state, isDragging, importFrom } = fileImport;

  const takeNamedPhoto = async (): Promise<PickedFile[]> => {
    const photos = await camera.takePhoto();
    const title = t('add.photoTitle', { time: formatDateTime(clock.getNow().toISOString()) });
    return photos.map((photo) => ({ ...photo, name: `${title}.jpg` }));
  };

  if (isDragging) return <EmptyState icon="download-outline" title={t('add.drop')} />;
  if (state.step === 'importing') {
    return (
      <ProgressBar
        label={t('add.progress', { position: state.doneCount + 1, total: state.totalCount })}
        progress={state.doneCount / state.totalCount}
      />
    );
  }
  return (
    <>
      <ImportNotices state={state} />
      <RowGroup>
        <Row
          icon="document-outline"
          title={t('add.files')}
          subtitle={t('add.filesHint')}
          onPress={() => importFrom(() => filePicker.pickFiles({ multiple: true }))}
        />
        <Row
          icon="camera-outline"
          title={t('add.camera')}
          subtitle={t('add.cameraHint')}
          onPress={() => importFrom(takeNamedPhoto)}
        />
        <Row
          icon="images-outline"
          title={t('add.photos')}
          subtitle={t('add.photosHint')}
          onPress={() => importFrom(() => camera.pickPhotos())}
        />
        <Row
          icon="link-outline"
          title={t('add.link')}
          subtitle={t('add.linkHint')}
          onPress={onChooseLink}
        />
      </RowGroup>
      {canDrop && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('add.dropHint')}
        </Text>
      )}
    </>
  );
}
