import {
  FIXED_POINT_ONE,
  parseDecimal,
  roundFraction,
  toFixedPoint,
  type Fraction,
} from './grading/decimals';
import { isOnScale } from './grading/scales';
import type { GradeScale } from './records';

export interface WeightedValue {
  value: number;
  weight: number;
}

export interface WeightedTotals {
  /** Σ(value × weight) */
  weightedSum: Fraction;
  /** Σ(weight) */
  weightSum: Fraction;
  /** The unrounded quotient of both sums, or null if `weightSum` is 0. */
  mean: Fraction | null;
}

const TENDENCY_PATTERN = /^([1-6]) ?([+-])$/;
const BETWEEN_GRADES_PATTERN = /^([1-5]) ?- ?([2-6])$/;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2014\u2212]/g;

export function computeWeightedTotals(grades: readonly WeightedValue[]): WeightedTotals {
  let weightedSum = 0n;
  let weightSum = 0n;
  for (const grade of grades) {
    const weight = toFixedPoint(grade.weight);
    weightedSum += toFixedPoint(grade.value) * weight;
    weightSum += weight;
  }
  return {
    weightedSum: { numerator: weightedSum, denominator: FIXED_POINT_ONE * FIXED_POINT_ONE },
    weightSum: { numerator: weightSum, denominator: FIXED_POINT_ONE },
    mean:
      weightSum === 0n
        ? null
        : { numerator: weightedSum, denominator: weightSum * FIXED_POINT_ONE },
  };
}

/** Σ(value × weight) / Σ(weight), exact and rounded half up to 2 decimals. Null without grades. */
export function weightedAverage(grades: readonly WeightedValue[]): number | null {
  const { mean } = computeWeightedTotals(grades);
  return mean && roundFraction(mean);
}

/** Parses "2+" as 1.75, "2-" as 2.25 and "2-3" as 2.5. */
function parseTendency(text: string): number | null {
  const normalizedText = text.trim().replace(TYPOGRAPHIC_DASHES, '-');

  const [, grade, sign] = TENDENCY_PATTERN.exec(normalizedText) ?? [];
  if (grade) return Number(grade) + (sign === '+' ? -0.25 : 0.25);

  const [, better, worse] = BETWEEN_GRADES_PATTERN.exec(normalizedText) ?? [];
  return better && Number(worse) === Number(better) + 1 ? Number(better) + 0.5 : null;
}

/** Returns the value of `text`, or null if it is not a grade on `scale`. */
export function parseGrade(text: string, scale: GradeScale): number | null {
  const numberText = scale === 'percent' ? text.replace(/%\s*$/, '') : text;
  const value = parseDecimal(numberText) ?? (scale === '1-6' ? parseTendency(text) : null);
  return value !== null && isOnScale(value, scale) ? value : null;
}
