import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildStatusChanges, type LessonBlock } from '../../domain/calendar';
import { getLessonAttendance, type LessonAttendance } from '../../domain/lessonAttendance';
import { useHaptics } from '../../hooks/useHaptics';
import { useClassRecords } from '../../hooks/useRecords';
import { useSave, type Save } from '../../hooks/useSave';

/** Who is in `block`, or undefined while loading. */
export function useLessonAttendance(block: LessonBlock): LessonAttendance | undefined {
  const records = useClassRecords(block.classId, ['students', 'absences']);
  return useMemo(() => records && getLessonAttendance(records, block), [records, block]);
}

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
