import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { buildAssessmentUpdate } from '../../../domain/grading/assessmentChanges';
import {
  createAssessmentFormSchema,
  getHighestPoints,
  type AssessmentFields,
  type AssessmentFormValues,
} from '../../../domain/grading/forms';
import type { GradeTable } from '../../../domain/grading/gradeTable';
import type { Assessment, LocalDate } from '../../../domain/records';
import { buildInsert } from '../../../domain/records/changes';
import { pickEditedFields } from '../../../domain/records/editedFields';
import { useFormDraft } from '../../../hooks/useDraft';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { usePorts } from '../../../hooks/usePorts';
import { useSave } from '../../../hooks/useSave';
import { useSaveOnInterruption } from '../../../hooks/useSaveOnInterruption';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n/useTranslation';

export interface AssessmentFormOptions {
  table: GradeTable;
  /** Absent to create an assessment. */
  assessment?: Assessment;
  onCreated?: (assessmentId: string, date: LocalDate) => void;
  onClose: () => void;
}

interface AssessmentForm {
  form: UseFormReturn<AssessmentFormValues, unknown, AssessmentFields>;
  highestPoints: number;
  submitForm: () => Promise<unknown>;
  closeSheet: () => void;
}

export function useAssessmentForm({
  table,
  assessment,
  onCreated,
  onClose,
}: AssessmentFormOptions): AssessmentForm {
  const { t } = useTranslation('grades');
  const { formatDecimal } = useGradeFormat();
  const { crypto } = usePorts();
  const save = useSave();
  const today = useToday();
  // Edits are measured against this snapshot, so that fields synced in the meantime are kept.
  const [initialAssessment] = useState(assessment);
  const {
    title = '',
    type = 'exam',
    date = today,
    weight = 1,
    note = '',
    maxPoints,
  } = initialAssessment ?? {};

  const highestPoints = getHighestPoints(
    table.grades.filter(({ assessmentId }) => assessmentId === assessment?.id),
  );
  const form = useForm({
    resolver: zodResolver(createAssessmentFormSchema(highestPoints)),
    defaultValues: {
      title,
      type,
      date,
      note,
      weight: formatDecimal(weight),
      maxPoints: maxPoints ? formatDecimal(maxPoints) : null,
    },
  });

  const createAssessment = (fields: AssessmentFields): Promise<boolean> => {
    const id = crypto.createUuid();
    const change = buildInsert('assessments', id, { ...fields, classId: table.schoolClass.id });
    return save(() => [change], { onSaved: () => onCreated?.(id, fields.date) });
  };

  const saveFields = (values: AssessmentFields): Promise<boolean> => {
    const fields = { ...values, title: values.title || t(`types.${values.type}`) };
    return assessment
      ? save(() =>
          buildAssessmentUpdate(
            table,
            assessment,
            pickEditedFields(initialAssessment ?? {}, fields),
          ),
        )
      : createAssessment(fields);
  };

  const getValuesWithEditedNote = (): AssessmentFields | undefined => {
    const { data } = createAssessmentFormSchema(highestPoints).safeParse(form.getValues());
    return data?.note === note ? undefined : data;
  };
  useFormDraft(['assessment', assessment?.id ?? table.schoolClass.id], form, (edits) => {
    if (getValuesWithEditedNote()) return undefined;
    return assessment ? edits : form.getValues();
  });
  const closeSheet = useSaveOnInterruption(() => {
    const values = getValuesWithEditedNote();
    if (values && !form.formState.isSubmitting) void saveFields(values);
  }, onClose);

  const submitForm = form.handleSubmit(async (values) => {
    if (await saveFields(values)) closeSheet();
  });

  return { form, highestPoints, submitForm, closeSheet };
}
