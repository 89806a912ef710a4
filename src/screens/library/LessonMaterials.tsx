import { useState, type ReactElement } from 'react';

import { Button, RowGroup, Skeleton, Stack } from '../../components';
import { useAccountRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { ImageSheet } from './ImageSheet';
import { MaterialPickerSheet } from './MaterialPickerSheet';
import { MaterialRow } from './MaterialRow';
import { useOpenMaterial } from './useOpenMaterial';

interface LessonMaterialsProps {
  /** Ids of deleted materials are hidden but kept, so that restoring one attaches it again. */
  materialIds: readonly string[];
  onChange: (materialIds: string[]) => unknown;
}

function AttachedMaterials({ materialIds, onChange }: LessonMaterialsProps): ReactElement {
  const { t } = useTranslation('library');
  const materials = useAccountRecords('materials');
  const { openMaterial, openedImage } = useOpenMaterial();
  if (!materials) return <Skeleton rowCount={materialIds.length} />;

  const attachedMaterials = materialIds.flatMap(
    (id) => materials.find((material) => material.id === id) ?? [],
  );
  return (
    <>
      {attachedMaterials.length > 0 && (
        <RowGroup>
          {attachedMaterials.map((material) => (
            <MaterialRow
              key={material.id}
              material={material}
              onOpen={openMaterial}
              action={{
                icon: 'close',
                label: t('lesson.detach', { title: material.title }),
                onPress: () => onChange(materialIds.filter((id) => id !== material.id)),
              }}
            />
          ))}
        </RowGroup>
      )}
      {openedImage && <ImageSheet {...openedImage} />}
    </>
  );
}

/** A lesson's materials. The library is loaded only if there are any or the picker is opened. */
export function LessonMaterials({ materialIds, onChange }: LessonMaterialsProps): ReactElement {
  const { t } = useTranslation('library');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Stack gap="sm">
      {materialIds.length > 0 && (
        <AttachedMaterials materialIds={materialIds} onChange={onChange} />
      )}
      <Button variant="add" label={t('addMaterial')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <MaterialPickerSheet
          initialIds={materialIds}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Stack>
  );
}
