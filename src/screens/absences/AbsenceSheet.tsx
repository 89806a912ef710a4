import { Fragment, useState, type ReactElement } from 'react';

import { Button, Sheet } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import { RecordHistory } from '../../components/sync/RecordHistory';
import { findAbsenceEntry, normalizePeriods, type AbsencePeriods } from '../../domain/absences';
import type { ClassRecords, LocalDate } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import { useClassRecords } from '../../hooks/useRecords';
import { useTeachingDays, type TeachingDays } from '../../hooks/useTeachingDays';
import { useTranslation } from '../../i18n/useTranslation';
import { AbsenceFields } from './AbsenceFields';
import { AbsenceOutcome } from './AbsenceOutcome';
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
  const [editedEntry] = useState(
    () => periods && findAbsenceEntry(records.absences, studentId, date, periods),
  );
  const { form, student, plan, submitForm, submitReplacing, deleteEntry } = useAbsenceForm({
    records,
    teachingDays,
    editedEntry,
    initialValues: { studentId, date, periods: normalizePeriods(periods ?? 'day') },
    onDone: onClose,
  });

  const storedRecords = records.absences.filter(({ id }) =>
    editedEntry?.records.some((record) => record.id === id),
  );

  return (
    <Sheet
      title={t(editedEntry ? 'form.editTitle' : 'list.add')}
      subtitle={editedEntry && student && formatStudentName(student)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <AbsenceOutcome
            plan={plan}
            isSubmitted={form.formState.isSubmitted && !form.formState.isSubmitting}
            getTeachingDay={teachingDays.getTeachingDay}
            onReplace={submitReplacing}
          />
          <Button
            label={tCommon('save')}
            loading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <AbsenceFields
        form={form}
        students={editedEntry ? undefined : records.students}
        getTeachingDay={teachingDays.getTeachingDay}
        onSubmit={submitForm}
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
