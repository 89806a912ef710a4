import type { FieldsOf, TimetableSlot } from '../records';
import { buildUpdate, buildUpsert, type RecordChange } from '../records/changes';
import { deriveRecordId, type EditContext } from '../records/ids';
import type { PeriodTimes } from '../records/schedule';

/** The times of periods 1 to 12, at indexes 0 to 11. */
export type BellTimes = readonly PeriodTimes[];
export type BellTimeError = 'endsBeforeStart' | 'overlapsPrevious';

export const DEFAULT_BELL_TIMES: BellTimes = [
  { startTime: '08:00', endTime: '08:45' },
  { startTime: '08:50', endTime: '09:35' },
  { startTime: '09:55', endTime: '10:40' },
  { startTime: '10:45', endTime: '11:30' },
  { startTime: '11:45', endTime: '12:30' },
  { startTime: '12:35', endTime: '13:20' },
  { startTime: '13:50', endTime: '14:35' },
  { startTime: '14:40', endTime: '15:25' },
  { startTime: '15:30', endTime: '16:15' },
  { startTime: '16:20', endTime: '17:05' },
  { startTime: '17:10', endTime: '17:55' },
  { startTime: '18:00', endTime: '18:45' },
];

export const PERIODS: readonly number[] = DEFAULT_BELL_TIMES.map((_, index) => index + 1);

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export function getBellTimes(schedules: readonly FieldsOf<'bellSchedules'>[]): BellTimes {
  return schedules[0]?.periods ?? DEFAULT_BELL_TIMES;
}

export function getPeriodTimes(bellTimes: BellTimes, period: number): PeriodTimes {
  const times = bellTimes[period - 1];
  if (!times) throw new RangeError(`period must be between 1 and 12, got ${period}`);
  return times;
}

/** Converts "HH:MM" to minutes after midnight. */
export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function addMinutes(time: string, minuteCount: number): string {
  const minutes = Math.min(Math.max(parseMinutes(time) + minuteCount, 0), LAST_MINUTE_OF_DAY);
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Sets the times of `period`. Later periods move with its end and keep their lengths and breaks. */
export function shiftBellTimes(
  bellTimes: BellTimes,
  period: number,
  times: PeriodTimes,
): BellTimes {
  const offset =
    parseMinutes(times.endTime) - parseMinutes(getPeriodTimes(bellTimes, period).endTime);
  const laterTimes = bellTimes.slice(period).map((later) => shiftPeriodTimes(later, offset));
  return [...bellTimes.slice(0, period - 1), times, ...laterTimes];
}

export function shiftPeriodTimes(times: PeriodTimes, minuteCount: number): PeriodTimes {
  return {
    startTime: addMinutes(times.startTime, minuteCount),
    endTime: addMinutes(times.endTime, minuteCount),
  };
}

export function findBellTimeError(bellTimes: BellTimes, period: number): BellTimeError | undefined {
  const { startTime, endTime } = getPeriodTimes(bellTimes, period);
  const previous = bellTimes[period - 2];
  if (endTime <= startTime) return 'endsBeforeStart';
  return previous && startTime < previous.endTime ? 'overlapsPrevious' : undefined;
}

/** Stores `bellTimes` and applies them to `slots`. A slot that ended before today keeps its times. */
export function buildBellTimeChanges(
  bellTimes: BellTimes,
  slots: readonly TimetableSlot[],
  context: EditContext,
): RecordChange[] {
  const fields = { periods: [...bellTimes] };
  const id = deriveRecordId(context.deriveId, 'bellSchedules', {});
  const slotChanges = slots.flatMap((slot) => {
    const times = getPeriodTimes(bellTimes, slot.period);
    const hasEnded = !!slot.validUntil && slot.validUntil < context.today;
    const isUnchanged = slot.startTime === times.startTime && slot.endTime === times.endTime;
    return hasEnded || isUnchanged ? [] : buildUpdate('slots', slot, times);
  });
  return [buildUpsert('bellSchedules', id, fields, fields), ...slotChanges];
}
