import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  absenceDraftSchema,
  buildAbsenceChanges,
  createAbsenceDraft,
  planAbsence,
  type AbsenceDraft,
  type AbsenceEntry,
  type AbsencePlan,
} from '../../domain/absences';
import type { ClassRecords, Student } from '../../domain/records';
import { buildDelete } from '../../domain/records/changes';
import { useFormDraft } from '../../hooks/useDraft';
import { useSave } from '../../hooks/useSave';
import type { TeachingDays } from '../../hooks/useTeachingDays';
import { useTranslation } from '../../i18n/useTranslation';

interface AbsenceFormOptions {
  records: ClassRecords<'students' | 'absences'>;
  teachingDays: TeachingDays;
  editedEntry: AbsenceEntry | undefined;
  /** Used when there is no `editedEntry`. */
  initialValues: Pick<AbsenceEntry, 'studentId' | 'date' | 'periods'>;
  onDone: () => void;
}

interface AbsenceForm {
  form: UseFormReturn<AbsenceDraft>;
  student: Student | undefined;
  /** Undefined while a field is invalid. */
  plan: AbsencePlan | undefined;
  submitForm: () => Promise<void>;
  submitReplacing: () => Promise<void>;
  deleteEntry: () => Promise<void>;
}

export function useAbsenceForm({
  records: { schoolClass, students, absences },
  teachingDays,
  editedEntry,
  initialValues,
  onDone,
}: AbsenceFormOptions): AbsenceForm {
  const { t } = useTranslation('absences');
  const save = useSave();
  const form = useForm<AbsenceDraft>({
    resolver: zodResolver(absenceDraftSchema),
    defaultValues: createAbsenceDraft(editedEntry ?? initialValues),
  });
  // A new entry keeps all its fields, because the default date may be another one after the lock.
  const subject = editedEntry?.id ?? (initialValues.studentId ? initialValues : schoolClass.id);
  useFormDraft(['absence', subject], form, (edits) => (editedEntry ? edits : form.getValues()));
  const values = useWatch({ control: form.control });
  const draft = absenceDraftSchema.safeParse(values).data;
  const student = students.find(({ id }) => id === values.studentId);
  const target = student && { ...teachingDays, student, absences, editedEntry };
  const plan = draft && target && planAbsence(draft, target);

  const savePlan = async (replacesOverlaps: boolean): Promise<void> => {
    if (!plan) return form.setError('studentId', { message: 'studentRequired' });
    if (plan.error || (plan.overlaps.length > 0 && !replacesOverlaps)) return;
    const isSaved = await save((context) => buildAbsenceChanges(context, plan, target), {
      undoMessage: t('form.saved'),
    });
    if (isSaved) onDone();
  };

  const deleteEntry = async (): Promise<void> => {
    const isSaved = await save(
      ({ now }) => editedEntry?.records.map((record) => buildDelete('absences', record, now)) ?? [],
      { undoMessage: t('form.deleted') },
    );
    if (isSaved) onDone();
  };

  return {
    form,
    student,
    plan,
    submitForm: () => form.handleSubmit(() => savePlan(false))(),
    submitReplacing: () => form.handleSubmit(() => savePlan(true))(),
    deleteEntry,
  };
}
