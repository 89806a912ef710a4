import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  Button,
  DateField,
  FormTextField,
  MultiChoiceChips,
  Picker,
  Sheet,
} from '../../components';
import { listClassOptions } from '../../components/fields/recordOptions';
import {
  buildExtraLessons,
  extraLessonSchema,
  findBlockingEntry,
  getSchoolYear,
  getYearRange,
  PERIODS,
  type AgendaSources,
  type ExtraLessonDraft,
} from '../../domain/calendar';
import { isInRange } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { useFormDraft } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { formatLessonName, useLessonFormat } from '../../hooks/useLessonFormat';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';

interface ExtraLessonSheetProps {
  sources: AgendaSources;
  date: LocalDate;
  classId?: string;
  onClose: () => void;
}

export function ExtraLessonSheet({
  sources,
  onClose,
  ...initial
}: ExtraLessonSheetProps): ReactElement {
  const { t } = useTranslation(['lessons', 'common']);
  const { formatDate } = useFormat();
  const { formatPeriods } = useLessonFormat();
  const save = useSave();
  const classes = sources.classes.map(({ schoolClass }) => schoolClass);
  const onlyClassId = classes.length === 1 ? classes[0]?.id : undefined;
  const form = useForm<ExtraLessonDraft>({
    resolver: zodResolver(extraLessonSchema),
    defaultValues: {
      date: initial.date,
      classId: initial.classId ?? onlyClassId ?? '',
      periods: [],
      room: '',
    },
  });
  useFormDraft(['extraLesson', initial.classId, initial.date], form);
  const { control, handleSubmit, setError, formState } = form;
  const { errors, isDirty, isSubmitting } = formState;
  const { field: classId } = useController({ control, name: 'classId' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: periods } = useController({ control, name: 'periods' });

  const saveLesson = async (draft: ExtraLessonDraft): Promise<void> => {
    const schoolClass = classes.find(({ id }) => id === draft.classId);
    if (!schoolClass) return setError('classId', { type: 'required' });
    const year = getSchoolYear(schoolClass.schoolYear, sources.storedYears);
    if (!isInRange(draft.date, getYearRange(year))) {
      return setError('date', { message: t('extra.outsideYear', { year: year.name }) });
    }
    const blocking = findBlockingEntry(sources, draft);
    if (blocking) {
      const names = {
        className: formatLessonName(blocking),
        periods: formatPeriods(blocking.periods),
      };
      return setError('periods', { type: 'overlap', message: t('extra.overlap', names) });
    }
    const undoMessage = t('extra.saved', { date: formatDate(draft.date, 'weekdayDayMonth') });
    if (await save((context) => buildExtraLessons(draft, context), { undoMessage })) onClose();
  };

  const periodsMessage =
    errors.periods?.type === 'overlap' ? errors.periods.message : t('extra.missingPeriods');
  return (
    <Sheet
      title={t('extra.add')}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          loading={isSubmitting}
          onPress={handleSubmit(saveLesson)}
        />
      }
    >
      <Picker
        label={t('extra.class')}
        options={listClassOptions(classes)}
        value={classId.value}
        onChange={classId.onChange}
        error={errors.classId && t('extra.missingClass')}
      />
      <DateField
        label={t('extra.date')}
        value={date.value}
        onChange={date.onChange}
        error={errors.date?.message}
      />
      <MultiChoiceChips
        label={t('extra.periods')}
        options={PERIODS.map((value) => ({
          value,
          label: String(value),
          'aria-label': formatPeriods([value]),
        }))}
        value={periods.value}
        onChange={periods.onChange}
        error={errors.periods && periodsMessage}
      />
      <FormTextField control={control} name="room" label={t('extra.room')} />
    </Sheet>
  );
}
