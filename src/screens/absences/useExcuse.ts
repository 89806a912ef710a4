import { buildExcuseChanges, type UnexcusedAbsences } from '../../domain/absences';
import { formatStudentName } from '../../domain/students';
import { useSave } from '../../hooks/useSave';
import { formatUnexcusedTime } from '../../i18n/absenceFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** Resolves with whether the excuse was stored. */
type Excuse = (unexcused: UnexcusedAbsences, reason: string) => Promise<boolean>;

export function useExcuse(): Excuse {
  const { t } = useTranslation('absences');
  const save = useSave();
  return ({ student, entries, totals }, reason) =>
    save(() => buildExcuseChanges(entries, reason), {
      undoMessage: t('unexcused.excused', {
        name: formatStudentName(student),
        amount: formatUnexcusedTime(t, totals),
      }),
    });
}
