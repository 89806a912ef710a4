import type { ReactElement } from 'react';

import { Text } from '../../components';
import { hasFile } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';

export function LibrarySummary({ materials }: { materials: readonly Material[] }): ReactElement {
  const { t } = useTranslation('library');
  const { formatFileSize } = useFormat();
  const fileCount = materials.filter(hasFile).length;
  const linkCount = materials.length - fileCount;
  const byteCount = materials.reduce((sum, material) => sum + material.sizeBytes, 0);
  return (
    <Text variant="caption" color="textSecondary">
      {joinDetails(
        fileCount > 0 && t('summary.files', { count: fileCount, size: formatFileSize(byteCount) }),
        linkCount > 0 && t('summary.links', { count: linkCount }),
      )}
    </Text>
  );
}
