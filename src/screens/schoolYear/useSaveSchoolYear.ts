import {
  buildSchoolYearChanges,
  listChangedPastDates,
  type ClassSchedule,
  type SchoolCalendar,
  type SchoolYearPatch,
} from '../../domain/calendar';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { useSaveSchedule } from '../timetable/useSaveSchedule';

/** Resolves with false if the teacher declined or the write failed. */
export type SaveSchoolYear = (patch: SchoolYearPatch) => Promise<boolean>;

export interface SchoolYearSheetProps {
  year: SchoolCalendar;
  /** Closes the sheet once `patch` is stored. */
  onSave: (patch: SchoolYearPatch) => Promise<void>;
  onClose: () => void;
}

/** Returns a function that edits `year`. It asks first if the edit changes past lessons. */
export function useSaveSchoolYear(
  year: SchoolCalendar,
  classes: readonly ClassSchedule[],
): SaveSchoolYear {
  const { t } = useTranslation('timetable');
  const { formatDate } = useFormat();
  const { confirm } = useFeedback();
  const saveSchedule = useSaveSchedule();
  const today = useToday();

  return async (patch) => {
    const dates = listChangedPastDates(year, patch, classes, today).map((date) => formatDate(date));
    const isConfirmed =
      dates.length === 0 ||
      (await confirm({
        icon: 'time-outline',
        title: t('year.pastTitle'),
        message: t('year.pastMessage', {
          count: dates.length,
          from: dates[0] ?? '',
          to: dates.at(-1) ?? '',
        }),
        confirmLabel: t('year.pastConfirm'),
      }));
    if (!isConfirmed) return false;
    return saveSchedule(
      (context) => buildSchoolYearChanges(year, patch, classes, context),
      t('year.saved'),
    );
  };
}
