import {
  countMissedDays,
  countMissedLessons,
  countUnexcused,
  type AbsenceTotals,
} from '../absences';
import { weightedAverage, type WeightedValue } from '../grades';
import { isFailing, SCALE_DEFINITIONS } from '../grading/scales';
import type { GradeScale } from '../records';

export type AttentionReason =
  | { kind: 'failingAverage'; average: number }
  | { kind: 'fallingTrend'; earlierAverage: number; recentAverage: number }
  | { kind: 'fewGrades'; gradeCount: number; medianGradeCount: number }
  | { kind: 'missedLessons'; missedCount: number; lessonCount: number }
  | { kind: 'missedDays'; dayCount: number }
  | { kind: 'unexcusedAbsences'; totals: AbsenceTotals };

export interface AttentionInput {
  scale: GradeScale;
  /** The student's grades, oldest first. */
  grades: readonly WeightedValue[];
  average: number | null;
  absences: AbsenceTotals;
  /** The median number of grades per student of the class. */
  medianGradeCount: number;
  /** The number of lessons that the student was due to attend. */
  lessonCount: number;
}

const RECENT_GRADE_COUNT = 3;
const MIN_EARLIER_GRADE_COUNT = 2;
/** About one whole grade on each scale. */
const MIN_TREND_DECLINE: Record<GradeScale, number> = { '1-6': 1, '15-0': 3, percent: 15 };
const MIN_MISSED_LESSON_COUNT = 4;
const MIN_MISSED_LESSON_PERCENT = 20;
const MIN_MISSED_DAY_COUNT = 10;
const MIN_UNEXCUSED_COUNT = 4;

function checkAverage({ average, scale }: AttentionInput): AttentionReason | null {
  return average !== null && isFailing(average, scale) ? { kind: 'failingAverage', average } : null;
}

function checkTrend({ grades, scale }: AttentionInput): AttentionReason | null {
  if (grades.length < RECENT_GRADE_COUNT + MIN_EARLIER_GRADE_COUNT) return null;
  const earlierAverage = weightedAverage(grades.slice(0, -RECENT_GRADE_COUNT));
  const recentAverage = weightedAverage(grades.slice(-RECENT_GRADE_COUNT));
  if (earlierAverage === null || recentAverage === null) return null;

  const { best, worst } = SCALE_DEFINITIONS[scale];
  const decline = (recentAverage - earlierAverage) * Math.sign(worst - best);
  // Both averages have 2 decimals, so their difference is exact in hundredths.
  return Math.round(decline * 100) >= MIN_TREND_DECLINE[scale] * 100
    ? { kind: 'fallingTrend', earlierAverage, recentAverage }
    : null;
}

function checkGradeCount({ grades, medianGradeCount }: AttentionInput): AttentionReason | null {
  return grades.length * 2 < medianGradeCount
    ? { kind: 'fewGrades', gradeCount: grades.length, medianGradeCount }
    : null;
}

function checkMissedLessons({ absences, lessonCount }: AttentionInput): AttentionReason | null {
  const missedCount = countMissedLessons(absences);
  return missedCount >= MIN_MISSED_LESSON_COUNT &&
    missedCount * 100 >= lessonCount * MIN_MISSED_LESSON_PERCENT
    ? { kind: 'missedLessons', missedCount, lessonCount }
    : null;
}

function checkMissedDays({ absences }: AttentionInput): AttentionReason | null {
  const dayCount = countMissedDays(absences);
  return dayCount >= MIN_MISSED_DAY_COUNT ? { kind: 'missedDays', dayCount } : null;
}

function checkUnexcused({ absences }: AttentionInput): AttentionReason | null {
  return countUnexcused(absences) >= MIN_UNEXCUSED_COUNT
    ? { kind: 'unexcusedAbsences', totals: absences }
    : null;
}

/** Lists why a student needs attention, most serious reason first. */
export function listAttentionReasons(input: AttentionInput): AttentionReason[] {
  return [
    checkAverage,
    checkTrend,
    checkGradeCount,
    checkMissedLessons,
    checkMissedDays,
    checkUnexcused,
  ].flatMap((check) => check(input) ?? []);
}
