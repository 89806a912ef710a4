import { useMemo } from 'react';

import { listAgenda, type AgendaEntry } from '../../domain/calendar';
import { useBellTimes } from '../../hooks/useCalendar';
import { useAccountRecords, useClassRecords } from '../../hooks/useRecords';

/** Wider than the school year, so that a stored lesson stays listed if the year is shortened. */
const ALL_DATES = { from: '1900-01-01', to: '2999-12-31' };

/** Every lesson of a class in chronological order, or undefined while loading. */
export function useClassAgenda(classId: string): AgendaEntry[] | undefined {
  const records = useClassRecords(classId, ['slots', 'lessons']);
  const storedYears = useAccountRecords('schoolYears');
  const bellTimes = useBellTimes();
  const isUnknownClass = useAccountRecords('classes')?.every(({ id }) => id !== classId);
  return useMemo(() => {
    if (isUnknownClass) return [];
    if (!records || !storedYears || !bellTimes) return undefined;
    return listAgenda({ classes: [records], storedYears, bellTimes }, ALL_DATES);
  }, [isUnknownClass, records, storedYears, bellTimes]);
}
