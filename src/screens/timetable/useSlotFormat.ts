import { getWeekCycle, type Timetable } from '../../domain/calendar';
import type { WeekPattern } from '../../domain/records/schedule';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { Cell } from './cell';

interface SlotFormat {
  formatCell: (cell: Cell) => string;
  formatWeekPattern: (pattern: WeekPattern) => string;
  formatShortWeekPattern: (pattern: WeekPattern) => string;
}

export function useSlotFormat({ year, date }: Timetable): SlotFormat {
  const { t } = useTranslation('timetable');
  const { formatWeekday } = useLessonFormat();
  const isAlternating = getWeekCycle(year, date).anchorDate !== null;
  const labels = isAlternating ? 'alternatingPattern' : 'weekPattern';
  const shortLabels = isAlternating ? 'shortAlternatingPattern' : 'shortWeekPattern';
  return {
    formatCell: ({ weekday, period }) => t('cell', { weekday: formatWeekday(weekday), period }),
    formatWeekPattern: (pattern) => t(`${labels}.${pattern}`),
    formatShortWeekPattern: (pattern) => (pattern === 'all' ? '' : t(`${shortLabels}.${pattern}`)),
  };
}
