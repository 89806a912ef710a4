import type { ReactElement } from 'react';

import { Hero } from '../../components';
import { hasFile } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

export function LibrarySummary({ materials }: { materials: readonly Material[] }): ReactElement {
  const { t } = useTranslation('library');
  const { formatFileSize, formatNumber } = useFormat();
  const fileCount = materials.filter(hasFile).length;
  const linkCount = materials.length - fileCount;
  const byteCount = materials.reduce((sum, material) => sum + material.sizeBytes, 0);
  return (
    <Hero
      figures={[
        { label: t('summary.files', { count: fileCount }), value: formatNumber(fileCount) },
        { label: t('summary.links', { count: linkCount }), value: formatNumber(linkCount) },
        { label: t('summary.size'), value: formatFileSize(byteCount) },
      ]}
    />
  );
}
