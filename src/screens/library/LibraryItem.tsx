import { memo, type ReactElement } from 'react';

import { CardSegment } from '../../components';
import type { Material } from '../../domain/records';
import { useTranslation } from '../../i18n/useTranslation';
import { MaterialRow } from './MaterialRow';

interface LibraryItemProps {
  material: Material;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (material: Material) => unknown;
  onEdit: (material: Material) => void;
}

export const LibraryItem = memo(function LibraryItem({
  material,
  isFirst,
  isLast,
  onOpen,
  onEdit,
}: LibraryItemProps): ReactElement {
  const { t } = useTranslation('library');
  const label = t('edit.action', { title: material.title });
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <MaterialRow
        material={material}
        onOpen={onOpen}
        action={{ icon: 'ellipsis-horizontal', label, onPress: () => onEdit(material) }}
      />
    </CardSegment>
  );
});
