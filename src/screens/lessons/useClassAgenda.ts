import { useMemo } from 'react';

import { listAgenda, type AgendaEntry } from '../../domain/calendar';
import { ALL_DATES } from '../../domain/dates';
import { useBellTimes } from '../../hooks/useCalendar';
import { useAccountRecords, useClassRecords } from '../../hooks/useRecords';

/** Every lesson of a class in chronological order, or undefined while loading. */
export function useClassAgenda(classId: string): AgendaEntry[] | undefined {
  const records = useClassRecords(classId, ['slots', 'lessons']);
  const storedYears = useAccountRecords('schoolYears');
  const bellTimes = useBellTimes();
  const isUnknownClass = useAccountRecords('classes')?.every(({ id }) => id !== classId);
  return useMemo(() => {
    if (isUnknownClass) return [];
    if (!records || !storedYears || !bellTimes) return undefined;
    // A stored lesson outside the school year stays listed, as when the year is shortened.
    return listAgenda({ classes: [records], storedYears, bellTimes }, ALL_DATES);
  }, [isUnknownClass, records, storedYears, bellTimes]);
}
