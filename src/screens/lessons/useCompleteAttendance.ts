import { buildStatusChanges, type LessonBlock } from '../../domain/calendar';
import { useHaptics } from '../../hooks/useHaptics';
import { useSave, type Save } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';

type CompleteAttendance = (
  missingCount: number,
  buildChanges?: Parameters<Save>[0],
) => Promise<void>;

/** Returns the action that ends a roll call. Without `buildChanges`, it only sets `block` to held. */
export function useCompleteAttendance(block: LessonBlock): CompleteAttendance {
  const { t } = useTranslation('lessons');
  const { confirmMark } = useHaptics();
  const save = useSave();
  return async (
    missingCount,
    buildChanges = (context) => buildStatusChanges(block.lessons, 'held', context),
  ) => {
    const undoMessage =
      missingCount > 0
        ? t('attendance.restPresentSaved', { count: missingCount })
        : t('attendance.allPresentSaved');
    if (await save(buildChanges, { undoMessage })) confirmMark();
  };
}
