import type { ReactElement } from 'react';

import { Box, Text, Touchable } from '../../components';
import { radii, spacing } from '../../config/tokens';
import { getBlockKey, type AgendaDay } from '../../domain/calendar';
import type { LocalDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';

interface DayPillsProps {
  days: readonly AgendaDay[];
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

const MAX_DOT_COUNT = 6;

/** The days of a week, with a dot for each lesson. */
export function DayPills({ days, selectedDate, today, onSelect }: DayPillsProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useFormat();
  const styles = useStyles();

  return (
    <Box
      role="tablist"
      aria-label={t('days.label')}
      style={[styles.list, days.length === 7 && styles.fullWeek]}
    >
      {days.map(({ date, entries, holiday }) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={joinDetails(
              formatDate(date, 'long'),
              holiday?.name,
              t('days.lessonCount', { count: entries.length }),
            )}
            onPress={() => onSelect(date)}
            style={[
              styles.pill,
              date === today && styles.todayPill,
              isSelected && styles.selectedPill,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text
              variant="subheading"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {Number(date.slice(8))}
            </Text>
            <Box style={styles.dots}>
              {entries.slice(0, MAX_DOT_COUNT).map((entry) => (
                <Box
                  key={getBlockKey(entry)}
                  style={[styles.dot, isSelected && styles.selectedDot]}
                />
              ))}
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const DOT_SIZE = 4;

const useStyles = createStyles(({ colors }) => ({
  list: { flexDirection: 'row', gap: 6 },
  // Keeps seven pills 44 wide on a small phone.
  fullWeek: { gap: 3 },
  pill: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineOffset: 2,
  },
  todayPill: { borderColor: colors.primary },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE, marginTop: 2 },
  dot: { width: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
