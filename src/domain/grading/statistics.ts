import { weightedAverage } from '../grades';
import type { Assessment, GradeScale } from '../records';
import { groupEntriesByAssessment, type GradeEntry } from './entries';

export interface TrendPoint {
  assessment: Assessment;
  value: number;
}

export interface DistributionBin {
  /** The same in every language, such as "2", "13" or "80–89". */
  label: string;
  /** The whole grade, or the lower bound of the percentage band. */
  value: number;
  count: number;
}

const BIN_VALUES: Record<GradeScale, number[]> = {
  '1-6': [1, 2, 3, 4, 5, 6],
  '15-0': [15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0],
  percent: [90, 80, 70, 60, 50, 40, 30, 20, 10, 0],
};

/** One point per assessment, in the order of `entries`: a student's grade or a class's mean. */
export function buildTrendSeries(entries: readonly GradeEntry[]): TrendPoint[] {
  return [...groupEntriesByAssessment(entries).values()].flatMap((assessmentEntries) => {
    const assessment = assessmentEntries[0]?.assessment;
    const value = weightedAverage(assessmentEntries);
    return assessment && value !== null ? [{ assessment, value }] : [];
  });
}

function getBinValue(value: number, scale: GradeScale): number {
  return scale === 'percent' ? Math.min(90, Math.floor(value / 10) * 10) : Math.round(value);
}

function getBinLabel(binValue: number, scale: GradeScale): string {
  if (scale !== 'percent') return String(binValue);
  return `${binValue}–${binValue === 90 ? 100 : binValue + 9}`;
}

/** Counts grades per whole grade or band of 10 %, best first. 2+ and 2- count as 2, and 2-3 as 3. */
export function computeDistribution(
  grades: readonly { value: number }[],
  scale: GradeScale,
): DistributionBin[] {
  const binValues = grades.map(({ value }) => getBinValue(value, scale));
  return BIN_VALUES[scale].map((value) => ({
    label: getBinLabel(value, scale),
    value,
    count: binValues.filter((binValue) => binValue === value).length,
  }));
}
