import { useMemo } from 'react';

import type { LessonBlock } from '../../domain/calendar';
import { getLessonAttendance, type LessonAttendance } from '../../domain/lessonAttendance';
import { useClassRecords } from '../../hooks/useRecords';

/** Who is in `block`, or undefined while loading. */
export function useLessonAttendance(block: LessonBlock): LessonAttendance | undefined {
  const records = useClassRecords(block.classId, ['students', 'absences']);
  return useMemo(() => records && getLessonAttendance(records, block), [records, block]);
}
