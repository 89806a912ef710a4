import { useState, type ReactElement } from 'react';

import { Button } from '../../components';
import type { Material } from '../../domain/records';
import { buildDelete } from '../../domain/records/changes';
import { useFeedback } from '../../hooks/useFeedback';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { countMaterialUses } from '../../store/materials';

interface DeleteMaterialButtonProps {
  material: Material;
  onDeleted: () => void;
}

export function DeleteMaterialButton({
  material,
  onDeleted,
}: DeleteMaterialButtonProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const save = useSave();
  const { confirm, showError } = useFeedback();
  const [isCounting, setIsCounting] = useState(false);

  const deleteMaterial = async (): Promise<void> => {
    setIsCounting(true);
    const count = await dispatch(countMaterialUses(material.id)).finally(() =>
      setIsCounting(false),
    );
    const warning = count > 0 ? `${t('delete.inUse', { count })} ` : '';
    const isConfirmed = await confirm({
      title: t('delete.title', { title: material.title }),
      message: warning + t('delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
      icon: count > 0 ? 'warning-outline' : 'trash-outline',
    });
    if (!isConfirmed) return;
    const isDeleted = await save(({ now }) => [buildDelete('materials', material, now)], {
      undoMessage: t('delete.done'),
    });
    if (isDeleted) onDeleted();
  };

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('delete.action')}
      loading={isCounting}
      onPress={() => deleteMaterial().catch(() => showError(t('common:error.title')))}
    />
  );
}
