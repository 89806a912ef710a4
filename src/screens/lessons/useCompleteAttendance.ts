import { buildStatusChanges, type LessonBlock } from '../../domain/calendar';
import { useHaptics } from '../../hooks/useHaptics';
import { useQueuedSave, type QueuedSave } from '../../hooks/useQueuedSave';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';

type CompleteAttendance = (
  missingCount: number,
  buildChanges?: Parameters<QueuedSave<'students' | 'absences'>>[0],
) => Promise<void>;

/** Returns the action that ends a roll call. Without `buildChanges`, it only sets `block` to held. */
export function useCompleteAttendance(block: LessonBlock): CompleteAttendance {
  const { t } = useTranslation('lessons');
  const { confirmMark } = useHaptics();
  const save = useSave();
  const saveQueued = useQueuedSave(block.classId, ['students', 'absences']);
  return async (missingCount, buildChanges) => {
    const undoMessage =
      missingCount > 0
        ? t('attendance.restPresentSaved', { count: missingCount })
        : t('attendance.allPresentSaved');
    const isSaved = await (buildChanges
      ? saveQueued(buildChanges, { undoMessage })
      : save((context) => buildStatusChanges(block.lessons, 'held', context), { undoMessage }));
    if (isSaved) confirmMark();
  };
}
