import {
  buildSchoolYearChanges,
  listChangedPastDates,
  type ClassSchedule,
  type SchoolCalendar,
  type SchoolYearPatch,
} from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { useConfirmPastChange } from '../timetable/useConfirmPastChange';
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
  const confirmPastChange = useConfirmPastChange();
  const saveSchedule = useSaveSchedule();
  const today = useToday();

  return async (patch) => {
    if (!(await confirmPastChange(listChangedPastDates(year, patch, classes, today)))) return false;
    return saveSchedule(
      (context) => buildSchoolYearChanges(year, patch, classes, context),
      t('year.saved'),
    );
  };
}
