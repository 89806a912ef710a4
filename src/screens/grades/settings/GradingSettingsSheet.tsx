import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, ChoiceChips, Sheet } from '../../../components';
import { GradeScaleField } from '../../../components/grades/GradeScaleField';
import { DEFAULT_GRADE_GROUPS, type AverageMethod } from '../../../domain/grading/averages';
import { gradeGroupsFormSchema } from '../../../domain/grading/forms';
import type { AssessmentType, GradeGroup, SchoolClass } from '../../../domain/records';
import { buildUpdate } from '../../../domain/records/changes';
import { pickEditedFields } from '../../../domain/records/editedFields';
import { useDraftState, useFormDraft } from '../../../hooks/useDraft';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useSave } from '../../../hooks/useSave';
import { formatClassName } from '../../../domain/classes';
import { useTranslation } from '../../../i18n/useTranslation';
import { GradeGroupsFields } from './GradeGroupsFields';

interface GradingSettingsSheetProps {
  schoolClass: SchoolClass;
  onClose: () => void;
}

const METHODS: readonly AverageMethod[] = ['weighted', 'groups'];

/** Edits the scale of a class and the method by which it averages. */
export function GradingSettingsSheet({
  schoolClass,
  onClose,
}: GradingSettingsSheetProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const { formatDecimal } = useGradeFormat();
  const save = useSave();
  const [initialClass] = useState(schoolClass);
  const [gradeScale, setGradeScale] = useDraftState(
    ['gradeScale', schoolClass.id],
    schoolClass.gradeScale,
  );

  const formatGroups = (
    groups: readonly GradeGroup[],
  ): { types: AssessmentType[]; share: string }[] =>
    groups.map(({ types, share }) => ({ types, share: formatDecimal(share) }));
  const form = useForm({
    resolver: zodResolver(gradeGroupsFormSchema),
    defaultValues: { groups: formatGroups(schoolClass.gradeGroups ?? []) },
  });
  useFormDraft(['gradeGroups', schoolClass.id], form);
  const method =
    useWatch({ control: form.control, name: 'groups' }).length > 0 ? 'groups' : 'weighted';

  const selectMethod = (newMethod: AverageMethod): void => {
    if (newMethod === method) return;
    const groups = newMethod === 'groups' ? (schoolClass.gradeGroups ?? DEFAULT_GRADE_GROUPS) : [];
    form.reset({ groups: formatGroups(groups) }, { keepDefaultValues: true });
  };

  const submitForm = form.handleSubmit(({ groups }) => {
    const fields = { gradeScale, gradeGroups: groups.length > 0 ? groups : null };
    const change = buildUpdate('classes', schoolClass, pickEditedFields(initialClass, fields));
    return save(() => [change], { onSaved: onClose });
  });

  return (
    <Sheet
      title={t('table.settings')}
      subtitle={formatClassName(schoolClass)}
      dirty={form.formState.isDirty || gradeScale !== initialClass.gradeScale}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          loading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <GradeScaleField schoolClass={schoolClass} value={gradeScale} onChange={setGradeScale} />
      <ChoiceChips
        label={t('method.label')}
        hint={t(`settings.${method}Hint`)}
        options={METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        value={method}
        onChange={selectMethod}
      />
      {method === 'groups' && <GradeGroupsFields form={form} />}
    </Sheet>
  );
}
