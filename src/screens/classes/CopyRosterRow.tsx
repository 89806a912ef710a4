import { useState, type ReactElement } from 'react';

import { PickerSheet, Row } from '../../components';
import { listClassOptions } from '../../components/fields/recordOptions';
import { buildRosterCopy, ROSTER_TABLES } from '../../domain/rosterCopy';
import { useActiveClasses } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { loadClassRecords } from '../../store/records/thunks';

export function CopyRosterRow({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('classes');
  const dispatch = useAppDispatch();
  const save = useSave();
  const otherClasses = useActiveClasses()?.filter(({ id }) => id !== classId) ?? [];
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const copyRoster = (sourceClassId: string): Promise<boolean> =>
    save(
      async (context) => {
        const source = await dispatch(loadClassRecords(sourceClassId, ROSTER_TABLES));
        const target = await dispatch(loadClassRecords(classId, ROSTER_TABLES));
        return buildRosterCopy(source, classId, target, context);
      },
      { undoMessage: t('students.copied') },
    );

  return (
    <>
      <Row
        icon="copy-outline"
        title={t('students.copy')}
        subtitle={t(otherClasses.length > 0 ? 'students.copyHint' : 'students.copyUnavailable')}
        disabled={otherClasses.length === 0}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('students.copy')}
          options={listClassOptions(otherClasses)}
          onChange={copyRoster}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
