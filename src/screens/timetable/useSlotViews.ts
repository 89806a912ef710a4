import { useTranslation } from 'react-i18next';

import {
  findOverlap,
  getSlotGroup,
  getWeekCycle,
  isSlotValidOn,
  listAllSlots,
  type Timetable,
} from '../../domain/calendar';
import { formatClassName } from '../../domain/classes';
import type { SchoolClass, TimetableSlot } from '../../domain/records';
import type { WeekPattern } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { joinDetails } from '../../i18n/format';

export interface Cell {
  weekday: number;
  period: number;
}

/** A slot with what the editor shows of it. */
export interface SlotView {
  slot: TimetableSlot;
  /** The slot, or both halves of its double period. */
  group: [TimetableSlot, ...TimetableSlot[]];
  schoolClass: SchoolClass;
  title: string;
  details: string;
  /** Empty for a slot in every week. */
  shortWeekPattern: string;
  isOverlapping: boolean;
}

interface SlotFormat {
  formatCell: (cell: Cell) => string;
  formatWeekPattern: (pattern: WeekPattern) => string;
  formatShortWeekPattern: (pattern: WeekPattern) => string;
}

export function isInCell(slot: Cell, cell: Cell): boolean {
  return slot.weekday === cell.weekday && slot.period === cell.period;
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

/** The slots that are valid on the date that `timetable` shows. */
export function useSlotViews(timetable: Timetable): SlotView[] {
  const { t } = useTranslation('timetable');
  const { formatDate } = useFormat();
  const { formatRoom } = useLessonFormat();
  const { formatWeekPattern, formatShortWeekPattern } = useSlotFormat(timetable);
  const { classes, year, date } = timetable;
  const validSlots = listAllSlots(timetable).filter((slot) => isSlotValidOn(slot, year, date));

  return classes.flatMap(({ schoolClass }) =>
    validSlots
      .filter(({ classId }) => classId === schoolClass.id)
      .map((slot) => {
        const isOverlapping = findOverlap(slot, validSlots, year) !== undefined;
        return {
          slot,
          group: getSlotGroup(slot, validSlots),
          schoolClass,
          title: formatClassName({ ...schoolClass, subject: slot.subject ?? schoolClass.subject }),
          details: joinDetails(
            formatRoom(slot.room),
            formatWeekPattern(slot.weekPattern),
            slot.validUntil && t('version.until', { date: formatDate(slot.validUntil) }),
            isOverlapping && t('overlapFlag'),
          ),
          shortWeekPattern: formatShortWeekPattern(slot.weekPattern),
          isOverlapping,
        };
      }),
  );
}
