import type { ReactElement } from 'react';

import { Box, Card, Text, Touchable } from '../../components';
import { radii, sizes, spacing } from '../../config/tokens';
import { getPeriodTimes, PERIODS, WEEKDAYS, type Timetable } from '../../domain/calendar';
import { useIsWide } from '../../hooks/useIsWide';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { createStyles } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { isInCell, type Cell } from './cell';
import { SlotTile } from './SlotTile';
import { useSlotFormat } from './useSlotFormat';
import type { SlotView } from './useSlotViews';

interface TimetableGridProps {
  timetable: Timetable;
  views: readonly SlotView[];
  /** Mutes the slots of all other classes. */
  highlightedClassId?: string;
  onPressCell: (cell: Cell) => void;
}

export function TimetableGrid({
  timetable,
  views,
  highlightedClassId,
  onPressCell,
}: TimetableGridProps): ReactElement {
  const { t } = useTranslation('timetable');
  const styles = useStyles();
  const isWide = useIsWide();
  const { formatWeekday } = useLessonFormat();
  const { formatCell } = useSlotFormat(timetable);

  const renderCell = (cell: Cell): ReactElement => {
    const cellViews = views.filter(({ slot }) => isInCell(slot, cell));
    const content = cellViews.map(({ title, details }) => joinDetails(title, details)).join('; ');
    return (
      <Touchable
        key={cell.weekday}
        aria-label={`${formatCell(cell)}: ${content || t('free')}`}
        onPress={() => onPressCell(cell)}
        style={[styles.cell, cellViews.length === 0 && styles.freeCell]}
      >
        {cellViews.map((view) => (
          <SlotTile
            key={view.slot.id}
            view={view}
            isMuted={!!highlightedClassId && view.slot.classId !== highlightedClassId}
          />
        ))}
      </Touchable>
    );
  };

  return (
    <Card padded={false} style={styles.grid} testID="timetable-grid">
      <Box style={styles.row}>
        <Box style={styles.periodColumn} />
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="captionStrong" align="center" style={styles.weekday}>
            {formatWeekday(weekday, isWide ? 'weekday' : 'weekdayShort')}
          </Text>
        ))}
      </Box>
      {PERIODS.map((period) => (
        <Box key={period} style={styles.row}>
          <Box style={styles.periodColumn}>
            <Text variant="captionStrong">{period}</Text>
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.1}>
              {getPeriodTimes(timetable.bellTimes, period).startTime}
            </Text>
          </Box>
          {WEEKDAYS.map((weekday) => renderCell({ weekday, period }))}
        </Box>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { padding: 6, gap: 3 },
  row: { flexDirection: 'row', gap: 3 },
  periodColumn: { width: 40, alignItems: 'center', justifyContent: 'center' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, gap: 2, minHeight: sizes.denseRow, borderRadius: radii.small },
  freeCell: { backgroundColor: colors.inputFill, boxShadow: `inset 0 0 0 1px ${colors.border}` },
}));
