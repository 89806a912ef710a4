import type { IconName, Tone } from '../../../components';
import type { AbsenceState, AttendanceMark } from '../../../domain/absences';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StudentStatus } from './StudentControls';

type StateName = 'present' | 'absent' | 'excused' | 'schoolEvent' | 'late';

export const STATE_APPEARANCE: Record<StateName, { tone: Tone; icon: IconName }> = {
  present: { tone: 'success', icon: 'checkmark' },
  absent: { tone: 'error', icon: 'close' },
  excused: { tone: 'primary', icon: 'document-text-outline' },
  schoolEvent: { tone: 'neutral', icon: 'flag-outline' },
  late: { tone: 'warning', icon: 'time-outline' },
};

/** The mark that sets each state. A lateness needs its minutes as well. */
export const STATE_MARKS = {
  present: null,
  absent: { excused: false, lateMinutes: 0, schoolEvent: false },
  excused: { excused: true, lateMinutes: 0, schoolEvent: false },
  schoolEvent: { lateMinutes: 0, schoolEvent: true },
} satisfies Record<Exclude<StateName, 'late'>, AttendanceMark | null>;

export function toMark(state: AbsenceState | undefined): AttendanceMark | null {
  if (!state) return null;
  const { excused, lateMinutes, kind } = state;
  return { excused, lateMinutes, schoolEvent: kind === 'schoolEvent' };
}

export function getStateName(mark: AttendanceMark | null): StateName {
  if (!mark) return 'present';
  if (mark.schoolEvent) return 'schoolEvent';
  if (mark.lateMinutes) return 'late';
  return mark.excused ? 'excused' : 'absent';
}

export function useStateLabel(): (mark: AttendanceMark | null) => StudentStatus {
  const { t } = useTranslation('lessons');
  return (mark) => {
    const name = getStateName(mark);
    if (name !== 'late') return { label: t(`attendance.state.${name}`), ...STATE_APPEARANCE[name] };
    const count = mark?.lateMinutes ?? 0;
    const shortLabel = t('attendance.minutes', { count });
    return { label: t('attendance.late', { count }), shortLabel, ...STATE_APPEARANCE.late };
  };
}
