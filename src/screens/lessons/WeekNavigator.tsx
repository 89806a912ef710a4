import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Stack, Text } from '../../components';
import { DateSheet } from '../../components/fields/DateSheet';
import { spacing } from '../../config/tokens';
import { WEEKDAYS, type SchoolCalendar } from '../../domain/calendar';
import { addDaysToDate, getMonday, getWeekday } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { useTranslation } from '../../i18n/useTranslation';

interface WeekNavigatorProps {
  year: SchoolCalendar;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Names the week of `date`, and moves to the previous or next week or to any date. */
export function WeekNavigator({ year, date, onChange }: WeekNavigatorProps): ReactElement {
  const { t } = useTranslation(['lessons', 'today']);
  const { formatDate } = useFormat();
  const { formatWeek } = useLessonFormat();
  const [isAskingForDate, setIsAskingForDate] = useState(false);
  const weekdayDate = WEEKDAYS.includes(getWeekday(date)) ? date : getMonday(date);

  return (
    <Stack direction="row" gap={0}>
      <Stack grow gap={0} style={styles.titles}>
        <Text variant="bodyStrong">{formatDate(date, 'monthYear')}</Text>
        <Text variant="label" color="textSecondary">
          {formatWeek(year, date)}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('week.previous')}
        onPress={() => onChange(addDaysToDate(weekdayDate, -7))}
      />
      <IconButton
        icon="calendar-outline"
        color="primary"
        label={t('today:days.choose')}
        onPress={() => setIsAskingForDate(true)}
      />
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={t('week.next')}
        onPress={() => onChange(addDaysToDate(weekdayDate, 7))}
      />
      {isAskingForDate && (
        <DateSheet
          title={t('today:days.choose')}
          label={t('today:days.date')}
          confirmLabel={t('today:days.show')}
          initialDate={date}
          onConfirm={onChange}
          onClose={() => setIsAskingForDate(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: { paddingLeft: spacing.xs },
});
