import {
  getBellTimes,
  getSchoolYear,
  type BellTimes,
  type SchoolCalendar,
} from '../domain/calendar';
import { useAccountRecords } from './useRecords';

/** The stored or default school year called `name`. Undefined while loading or without a name. */
export function useSchoolYear(name: string | undefined): SchoolCalendar | undefined {
  const storedYears = useAccountRecords('schoolYears');
  return name && storedYears ? getSchoolYear(name, storedYears) : undefined;
}

/** The stored or default bell times, or undefined while loading. */
export function useBellTimes(): BellTimes | undefined {
  const schedules = useAccountRecords('bellSchedules');
  return schedules && getBellTimes(schedules);
}
