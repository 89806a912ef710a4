import { type ReactElement } from 'react';

import { Button, Notice, RowGroup, Sheet, TextField } from '../../components';
import { listUnexcusedAbsences } from '../../domain/absences';
import type { DateRange, Student } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import { useDraftState } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { useClassRecords } from '../../hooks/useRecords';
import { useTeachingDays } from '../../hooks/useTeachingDays';
import { formatUnexcusedTime } from '../../i18n/absenceFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { AbsenceRow } from './AbsenceRow';
import { DateRangeFields } from './DateRangeFields';
import { useExcuse } from './useExcuse';

interface ExcuseSheetProps {
  student: Student;
  initialRange: DateRange;
  onClose: () => void;
}

/** Excuses all absences of a student within a date range. */
export function ExcuseSheet({
  student,
  initialRange,
  onClose,
}: ExcuseSheetProps): ReactElement | null {
  const { t } = useTranslation('absences');
  const { formatDate } = useFormat();
  const excuseAbsences = useExcuse();
  const absences = useClassRecords(student.classId, ['absences'])?.absences;
  const teachingDays = useTeachingDays(student.classId);
  const [range, setRange] = useDraftState(['excuseRange', student.id], initialRange);
  const [reason, setReason] = useDraftState(['excuseReason', student.id], '');
  if (!absences || !teachingDays) return null;

  const [unexcused] = listUnexcusedAbsences(
    { students: [student], absences },
    teachingDays.getTeachingDay,
    range,
  );
  const footer = unexcused && (
    <Button
      label={t('unexcused.excuseAmount', { amount: formatUnexcusedTime(t, unexcused.totals) })}
      onPress={async () => {
        if (await excuseAbsences(unexcused, reason)) onClose();
      }}
    />
  );

  return (
    <Sheet
      title={formatStudentName(student)}
      subtitle={t('unexcused.title')}
      dirty={reason !== ''}
      footer={footer}
      onClose={onClose}
    >
      <DateRangeFields range={range} onChange={setRange} />
      <TextField label={t('form.reason')} value={reason} onChangeText={setReason} />
      {unexcused ? (
        <RowGroup>
          {unexcused.entries.map((entry) => (
            <AbsenceRow key={entry.id} entry={entry} title={formatDate(entry.date, 'long')} />
          ))}
        </RowGroup>
      ) : (
        <Notice message={t('unexcused.noneInRange')} />
      )}
    </Sheet>
  );
}
