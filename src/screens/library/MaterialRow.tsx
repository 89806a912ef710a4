import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, IconButton, ProgressBar, Row, type Action } from '../../components';
import { spacing } from '../../config/tokens';
import type { Material } from '../../domain/records';
import { useTranslation } from '../../i18n/useTranslation';
import { MaterialThumbnail } from './MaterialThumbnail';
import { useMaterialDetails } from './useMaterialDetails';
import { useFileStatus } from './useMaterialFiles';

interface MaterialRowProps {
  material: Material;
  onOpen: (material: Material) => unknown;
  action: Required<Action>;
}

export function MaterialRow({ material, onOpen, action }: MaterialRowProps): ReactElement {
  const { t } = useTranslation('library');
  const details = useMaterialDetails(material);
  const { state = 'stored', progress } = useFileStatus(material);
  const isWaiting = state !== 'stored' && progress === null;
  const direction = state === 'notDownloaded' ? 'downloading' : 'uploading';
  return (
    <Box testID="material-row">
      <Row
        title={material.title}
        subtitle={isWaiting ? `${details}\n${t(`status.${state}`)}` : details}
        leading={<MaterialThumbnail material={material} />}
        onPress={() => onOpen(material)}
        accessory={<IconButton {...action} color="textSecondary" />}
      />
      {progress !== null && (
        <Box style={styles.progress}>
          <ProgressBar
            label={t(`status.${direction}`, { percent: Math.round(progress * 100) })}
            progress={progress}
          />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
