import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, Card, ChoiceChips, FormTextField, Screen, Skeleton } from '../../components';
import { GradeScaleField } from '../../components/grades/GradeScaleField';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import { createClassFields, getWorkingSchoolYear } from '../../domain/classes';
import { shiftSchoolYearName } from '../../domain/dates';
import type { SchoolClass } from '../../domain/records';
import { buildInsert, buildUpdate } from '../../domain/records/changes';
import { pickDirtyFields } from '../../domain/records/editedFields';
import { classSchema, MAX_CLASS_NAME_LENGTH } from '../../domain/records/roster';
import { useFormDraft } from '../../hooks/useDraft';
import { usePorts } from '../../hooks/usePorts';
import { useAccountRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import type { ClassParamList } from '../../navigation/routes/classRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';

const formSchema = classSchema.pick({
  name: true,
  subject: true,
  schoolYear: true,
  gradeScale: true,
});

export function ClassFormScreen({ classId }: ClassParamList['ClassForm']): ReactElement {
  const today = useToday();
  const classes = useAccountRecords('classes');
  if (!classes) {
    return (
      <Screen>
        <Skeleton rowCount={4} />
      </Screen>
    );
  }
  return (
    <ClassForm
      schoolClass={classes.find(({ id }) => id === classId)}
      defaultYear={getWorkingSchoolYear(classes, today)}
    />
  );
}

function ClassForm({
  schoolClass,
  defaultYear,
}: {
  schoolClass?: SchoolClass;
  defaultYear: string;
}): ReactElement {
  const { t } = useTranslation(['classes', 'common']);
  const { crypto } = usePorts();
  const { goBack, replace } = useAppNavigation();
  const save = useSave();
  const { name, subject, schoolYear, gradeScale } =
    schoolClass ?? createClassFields({ name: '', subject: '' }, defaultYear);
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { name, subject, schoolYear, gradeScale },
    resetOptions: { keepDirtyValues: true },
  });
  useFormDraft(['class', schoolClass?.id], form);
  const { control, handleSubmit, formState } = form;
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const years = [-1, 0, 1].map((offset) => shiftSchoolYearName(schoolYear, offset));

  const submitForm = handleSubmit(async (values) => {
    const change = schoolClass
      ? buildUpdate('classes', schoolClass, pickDirtyFields(values, dirtyFields))
      : buildInsert('classes', crypto.createUuid(), { ...values, archived: false });
    if (!(await save(() => [change]))) return;
    disableDiscardGuard();
    if (schoolClass) goBack();
    else replace('Class', { classId: change.id });
  });

  return (
    <Screen
      title={t(schoolClass ? 'form.editTitle' : 'form.createTitle')}
      width="narrow"
      footer={
        <Button
          label={t(schoolClass ? 'common:save' : 'list.create')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ConflictEntries table="classes" record={schoolClass} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          invalidMessage={t('form.nameInvalid', { maxLength: MAX_CLASS_NAME_LENGTH })}
          autoFocus={!schoolClass}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => void submitForm()}
        />
        <FormTextField
          control={control}
          name="subject"
          label={t('form.subject')}
          placeholder={t('form.subjectPlaceholder')}
          onSubmitEditing={() => void submitForm()}
        />
        <Controller
          control={control}
          name="schoolYear"
          render={({ field }) => (
            <ChoiceChips
              label={t('form.schoolYear')}
              options={years.map((year) => ({ value: year, label: year }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="gradeScale"
          render={({ field }) => (
            <GradeScaleField
              schoolClass={schoolClass}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </Screen>
  );
}
