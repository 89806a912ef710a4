import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, DateField, FormTextField, Sheet } from '../../components';
import type { Note, Student } from '../../domain/records';
import { buildDelete, buildInsert, buildUpdate } from '../../domain/records/changes';
import { pickEditedFields } from '../../domain/records/editedFields';
import { noteSchema } from '../../domain/records/grading';
import { formatStudentName } from '../../domain/students';
import { useSave } from '../../hooks/useSave';
import { useSaveOnInterruption } from '../../hooks/useSaveOnInterruption';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';

interface NoteSheetProps {
  student: Student;
  /** Absent to add a note. */
  note?: Note;
  onClose: () => void;
}

const formSchema = noteSchema
  .pick({ date: true })
  .extend({ text: noteSchema.shape.text.trim().min(1) });

export function NoteSheet({ student, note, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['students', 'common']);
  const save = useSave();
  const today = useToday();
  const [defaultValues] = useState({ text: note?.text ?? '', date: note?.date ?? today });
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });

  const saveNote = (values: Pick<Note, 'text' | 'date'>): Promise<boolean> =>
    save(({ createId }) => [
      note
        ? buildUpdate('notes', note, pickEditedFields(defaultValues, values))
        : buildInsert('notes', createId(), {
            ...values,
            classId: student.classId,
            studentId: student.id,
          }),
    ]);

  const closeSheet = useSaveOnInterruption(() => {
    const { data } = formSchema.safeParse(getValues());
    if (data && formState.isDirty && !formState.isSubmitting) void saveNote(data);
  }, onClose);

  const submitForm = handleSubmit(async (values) => {
    if (await saveNote(values)) closeSheet();
  });

  const deleteNote = (record: Note): Promise<boolean> =>
    save(({ now }) => [buildDelete('notes', record, now)], {
      undoMessage: t('notes.deleted'),
      onSaved: closeSheet,
    });

  return (
    <Sheet
      title={t(note ? 'notes.edit' : 'notes.add')}
      subtitle={formatStudentName(student)}
      dirty={formState.isDirty}
      onClose={closeSheet}
      footer={
        <Button label={t('common:save')} loading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('notes.text')}
        invalidMessage={t('notes.textMissing')}
        multiline
        autoFocus={!note}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('notes.date')}
            value={field.value}
            error={fieldState.error && t('notes.dateInvalid')}
            onChange={field.onChange}
          />
        )}
      />
      {note && (
        <Button
          variant="danger"
          compact
          label={t('notes.delete')}
          onPress={() => deleteNote(note)}
        />
      )}
    </Sheet>
  );
}
