import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChoiceChips, FormTextField, Picker, RowGroup, Stack, SwitchRow } from '../../components';
import { listClassOptions } from '../../components/fields/recordOptions';
import {
  getClassDefaults,
  PERIODS,
  WEEKDAYS,
  type SlotFormValues,
  type Timetable,
} from '../../domain/calendar';
import { weekPatternSchema } from '../../domain/records/schedule';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useSlotFormat } from './useSlotFormat';

interface SlotFieldsProps {
  form: UseFormReturn<SlotFormValues>;
  timetable: Timetable;
  /** Adds the fields for the weekday and the period. */
  isMovable: boolean;
}

export function SlotFields({ form, timetable, isMovable }: SlotFieldsProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { formatPeriods, formatWeekday } = useLessonFormat();
  const { formatWeekPattern } = useSlotFormat(timetable);
  const { control } = form;
  const { field: classId, fieldState: classState } = useController({ control, name: 'classId' });
  const { field: weekPattern } = useController({ control, name: 'weekPattern' });
  const { field: weekday } = useController({ control, name: 'weekday' });
  const { field: period } = useController({ control, name: 'period' });
  const { field: isDouble } = useController({ control, name: 'isDouble' });
  const classes = timetable.classes.map(({ schoolClass }) => schoolClass);

  const chooseClass = (id: string): void => {
    classId.onChange(id);
    const { subject, room } = getClassDefaults(timetable, id);
    form.setValue('subject', subject);
    if (room && !form.getFieldState('room').isTouched) form.setValue('room', room);
  };

  return (
    <>
      <ChoiceChips
        label={t('slot.class')}
        options={listClassOptions(classes)}
        value={classId.value}
        onChange={chooseClass}
        error={classState.error && t('slot.missingClass')}
      />
      <Stack direction="row" align="flex-start">
        <FormTextField
          control={control}
          name="subject"
          label={t('slot.subject')}
          containerStyle={styles.half}
        />
        <FormTextField
          control={control}
          name="room"
          label={t('slot.room')}
          containerStyle={styles.half}
        />
      </Stack>
      <ChoiceChips
        label={t('slot.weeks')}
        options={weekPatternSchema.options.map((value) => ({
          value,
          label: formatWeekPattern(value),
        }))}
        value={weekPattern.value}
        onChange={weekPattern.onChange}
      />
      {isMovable && (
        <Stack direction="row" align="flex-start">
          <Picker
            label={t('slot.weekday')}
            options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
            value={weekday.value}
            onChange={weekday.onChange}
            containerStyle={styles.half}
          />
          <Picker
            label={t('slot.period')}
            options={PERIODS.map((value) => ({ value, label: formatPeriods([value]) }))}
            value={period.value}
            onChange={period.onChange}
            containerStyle={styles.half}
          />
        </Stack>
      )}
      {PERIODS.includes(period.value + 1) && (
        <RowGroup>
          <SwitchRow
            dense
            title={t('slot.double')}
            subtitle={formatPeriods([period.value, period.value + 1])}
            value={isDouble.value}
            onChange={isDouble.onChange}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
