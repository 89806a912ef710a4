import { useState, type ReactElement } from 'react';

import { IconButton, Row, RowGroup, Sheet } from '../../components';
import { formatClassName } from '../../domain/classes';
import type { SchoolClass } from '../../domain/records';
import { buildUpdate } from '../../domain/records/changes';
import { useFeedback } from '../../hooks/useFeedback';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ClassMenu({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { t } = useTranslation('classes');
  const { navigate } = useAppNavigation();
  const { confirm } = useFeedback();
  const save = useSave();
  const [isOpen, setIsOpen] = useState(false);
  const name = formatClassName(schoolClass);

  const openRoute = (route: 'ClassForm' | 'ImportGrades' | 'Backup'): void => {
    setIsOpen(false);
    navigate(route, { classId: schoolClass.id });
  };

  const setArchived = (archived: boolean): Promise<boolean> => {
    setIsOpen(false);
    return save(() => [buildUpdate('classes', schoolClass, { archived })], {
      undoMessage: t(archived ? 'archive.archived' : 'archive.restored', { name }),
    });
  };

  const confirmArchive = async (): Promise<void> => {
    const isConfirmed = await confirm({
      icon: 'archive-outline',
      title: t('archive.confirmTitle', { name }),
      message: t('archive.confirmMessage'),
      confirmLabel: t('archive.confirm'),
      destructive: true,
    });
    if (isConfirmed && (await setArchived(true))) navigate('Classes');
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <Row
            icon="create-outline"
            title={t('form.editTitle')}
            onPress={() => openRoute('ClassForm')}
          />
          <Row
            icon="grid-outline"
            title={t('menu.importGrades')}
            onPress={() => openRoute('ImportGrades')}
          />
          <Row
            icon="share-outline"
            title={t('menu.handOver')}
            onPress={() => openRoute('Backup')}
          />
          {schoolClass.archived ? (
            <Row
              icon="arrow-undo-outline"
              title={t('menu.restore')}
              onPress={() => setArchived(false)}
            />
          ) : (
            <Row
              icon="trash-outline"
              tone="error"
              title={t('menu.delete')}
              subtitle={t('menu.deleteHint')}
              onPress={confirmArchive}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
