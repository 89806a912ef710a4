import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button, DateField, FormTextField, Sheet } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import type { Student } from '../../domain/records';
import { buildInsert, buildUpdate } from '../../domain/records/changes';
import { pickDirtyFields } from '../../domain/records/editedFields';
import { studentSchema } from '../../domain/records/roster';
import { formatStudentName } from '../../domain/students';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormDraft } from '../../hooks/useDraft';
import { useFeedback } from '../../hooks/useFeedback';
import { useSave } from '../../hooks/useSave';
import { useSaveOnInterruption } from '../../hooks/useSaveOnInterruption';
import { useTranslation } from '../../i18n/useTranslation';

interface StudentSheetProps {
  classId: string;
  /** Unset to add a student. */
  student?: Student;
  onClose: () => void;
  onDeleted?: () => void;
}

const formSchema = studentSchema
  .pick({ firstName: true, lastName: true, notes: true, joinedOn: true, leftOn: true })
  .refine((values) => formatStudentName(values) !== '', { path: ['firstName'] })
  .refine(({ joinedOn, leftOn }) => !joinedOn || !leftOn || joinedOn <= leftOn, {
    path: ['leftOn'],
  });

export function StudentSheet({
  classId,
  student,
  onClose,
  onDeleted,
}: StudentSheetProps): ReactElement {
  const { t } = useTranslation(['classes', 'common']);
  const { confirm } = useFeedback();
  const save = useSave();
  const deleteRecord = useDeleteRecord();
  const {
    firstName = '',
    lastName = '',
    notes = '',
    joinedOn = null,
    leftOn = null,
  } = student ?? {};
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { firstName, lastName, notes, joinedOn, leftOn },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, handleSubmit, formState, getValues, reset, setFocus } = form;
  const { dirtyFields, isDirty, isSubmitting } = formState;

  const saveValues = (values: z.infer<typeof formSchema>, onSaved?: () => void): Promise<boolean> =>
    save(
      ({ createId }) => [
        student
          ? buildUpdate('students', student, pickDirtyFields(values, dirtyFields))
          : buildInsert('students', createId(), { ...values, classId }),
      ],
      { onSaved },
    );

  const submitForm = (onSaved: () => void): Promise<unknown> =>
    handleSubmit((values) => saveValues(values, onSaved))();

  const getValuesWithEditedNotes = (): z.infer<typeof formSchema> | undefined =>
    dirtyFields.notes ? formSchema.safeParse(getValues()).data : undefined;
  useFormDraft(['student', student?.id ?? classId], form, (edits) =>
    getValuesWithEditedNotes() ? undefined : edits,
  );
  const closeSheet = useSaveOnInterruption(() => {
    const values = getValuesWithEditedNotes();
    if (values && !isSubmitting) void saveValues(values);
  }, onClose);

  const startNextStudent = (): void => {
    setFocus('firstName');
    reset(undefined, { keepFieldsRef: true, keepDirtyValues: false });
  };

  const confirmDelete = async (record: Student): Promise<void> => {
    const name = formatStudentName(record);
    const isConfirmed = await confirm({
      title: t('student.deleteTitle', { name }),
      message: t('student.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    closeSheet();
    await deleteRecord(
      { table: 'students', record },
      { undoMessage: t('student.deleted', { name }), onSaved: onDeleted },
    );
  };

  return (
    <Sheet
      title={t(student ? 'student.editTitle' : 'students.add')}
      dirty={isDirty}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={t(student ? 'common:save' : 'common:add')}
            loading={isSubmitting}
            onPress={() => submitForm(closeSheet)}
          />
          {!student && (
            <Button
              variant="text"
              compact
              label={t('student.addAnother')}
              disabled={isSubmitting}
              onPress={() => submitForm(startNextStudent)}
            />
          )}
        </>
      }
    >
      <ConflictEntries table="students" record={student} />
      <FormTextField
        control={control}
        name="firstName"
        label={t('student.firstName')}
        invalidMessage={t('student.nameMissing')}
        autoFocus={!student}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormTextField
        control={control}
        name="lastName"
        label={t('student.lastName')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => void submitForm(closeSheet)}
      />
      {(['joinedOn', 'leftOn'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`student.${name}`)}
              value={field.value}
              error={fieldState.error && t('student.leftBeforeJoining')}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      ))}
      <FormTextField control={control} name="notes" label={t('student.notes')} multiline />
      {student && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('student.delete')}
          onPress={() => confirmDelete(student)}
        />
      )}
    </Sheet>
  );
}
