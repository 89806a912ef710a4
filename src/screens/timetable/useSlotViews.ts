import {
  findOverlap,
  getSlotGroup,
  isSlotValidOn,
  listAllSlots,
  type Timetable,
} from '../../domain/calendar';
import { formatClassName } from '../../domain/classes';
import type { SchoolClass, TimetableSlot } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { useSlotFormat } from './useSlotFormat';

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
