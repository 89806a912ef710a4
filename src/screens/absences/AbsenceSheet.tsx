import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import { RecordHistory } from '../../components/sync/RecordHistory';
import {
  findAbsenceEntry,
  listAbsenceEntries,
  normalizePeriods,
  type AbsencePeriods,
} from '../../domain/absences';
import type { ClassRecords, LocalDate } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import { useFormat } from '../../hooks/useFormat';
import { useClassRecords } from '../../hooks/useRecords';
import { useTeachingDays, type TeachingDays } from '../../hooks/useTeachingDays';
import { AbsenceFields } from './AbsenceFields';
import { formatPeriods } from './absenceFormat';
import { useAbsenceForm } from './useAbsenceForm';

export interface AbsenceLocation {
  date: LocalDate;
  studentId?: string;
  /** With `studentId`, the entry that covers these periods is edited if there is one. */
  periods?: AbsencePeriods;
}

interface AbsenceSheetProps extends AbsenceLocation {
  classId: string;
  onClose: () => void;
}

interface LoadedProps extends AbsenceSheetProps {
  records: ClassRecords<'students' | 'absences'>;
  teachingDays: TeachingDays;
}

const MAX_LISTED_OVERLAPS = 3;

export function AbsenceSheet(props: AbsenceSheetProps): ReactElement | null {
  const records = useClassRecords(props.classId, ['students', 'absences']);
  const teachingDays = useTeachingDays(props.classId);
  if (!records || !teachingDays) return null;
  return <LoadedAbsenceSheet {...props} records={records} teachingDays={teachingDays} />;
}

function LoadedAbsenceSheet({
  records,
  teachingDays,
  studentId = '',
  date,
  periods,
  onClose,
}: LoadedProps): ReactElement {
  const { t } = useTranslation('absences');
  const { t: tCommon } = useTranslation();
  const { formatDate } = useFormat();
  const [editedEntry] = useState(
    () => periods && findAbsenceEntry(records.absences, studentId, date, periods),
  );
  const { form, student, summary, overlaps, submit, submitReplacing, deleteEntry } = useAbsenceForm(
    {
      records,
      teachingDays,
      editedEntry,
      initialValues: { studentId, date, periods: normalizePeriods(periods ?? 'day') },
      onDone: onClose,
    },
  );

  const storedRecords = records.absences.filter(({ id }) =>
    editedEntry?.records.some((record) => record.id === id),
  );
  const overlapLines = listAbsenceEntries(overlaps).map(
    (entry) => `${formatDate(entry.date, 'weekdayDayMonth')} · ${formatPeriods(t, entry.periods)}`,
  );
  const ellipsis = overlapLines.length > MAX_LISTED_OVERLAPS ? ' …' : '';
  const outcome =
    overlaps.length > 0 ? (
      <Notice
        tone="error"
        title={t('form.overlapTitle')}
        message={overlapLines.slice(0, MAX_LISTED_OVERLAPS).join('\n') + ellipsis}
        action={{ label: t('form.replace'), onPress: submitReplacing }}
      />
    ) : (
      Boolean(summary) && (
        <Text variant="caption" color="textSecondary" align="center">
          {summary}
        </Text>
      )
    );

  return (
    <Sheet
      title={t(editedEntry ? 'form.editTitle' : 'list.add')}
      subtitle={editedEntry && student && formatStudentName(student)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {outcome}
          <Button label={tCommon('save')} loading={form.formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <AbsenceFields
        form={form}
        students={editedEntry ? undefined : records.students}
        getTeachingDay={teachingDays.getTeachingDay}
        onSubmit={submit}
      />
      {storedRecords.map((record) => (
        <Fragment key={record.id}>
          <ConflictEntries table="absences" record={record} />
          <RecordHistory table="absences" record={record} />
        </Fragment>
      ))}
      {editedEntry && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('form.delete')}
          onPress={deleteEntry}
        />
      )}
    </Sheet>
  );
}
