import type { Assessment, GradeScale } from '../records';
import type { GradingKey } from '../records/grading';
import { FIXED_POINT_ONE, roundFraction, toExactNumber, toFixedPoint } from './decimals';
import { SCALE_DEFINITIONS } from './scales';

export type GradingKeyPresetName = 'upperSchool' | 'ihk';

function createKey(scale: GradeScale, minPercents: number[]): GradingKey {
  const { best, worst } = SCALE_DEFINITIONS[scale];
  const step = Math.sign(worst - best);
  return {
    scale,
    thresholds: minPercents.map((minPercent, index) => ({
      value: best + index * step,
      minPercent,
    })),
  };
}

/** The first preset of a scale is its default. */
const PRESETS: { name: GradingKeyPresetName; key: GradingKey }[] = [
  {
    name: 'upperSchool',
    key: createKey('15-0', [95, 90, 85, 80, 75, 70, 65, 60, 55, 50, 45, 40, 33, 27, 20]),
  },
  { name: 'ihk', key: createKey('1-6', [92, 81, 67, 50, 30]) },
  // The upper-school key in whole grades: the thresholds of 13, 10, 7, 4 and 1 points.
  { name: 'upperSchool', key: createKey('1-6', [85, 70, 55, 40, 20]) },
];

export function listGradingKeyPresets(scale: GradeScale): typeof PRESETS {
  return PRESETS.filter(({ key }) => key.scale === scale);
}

/** Returns the stored key, or the default of `scale` if no key is stored for that scale. */
export function getGradingKey(
  { gradingKey }: Pick<Assessment, 'gradingKey'>,
  scale: GradeScale,
): GradingKey {
  if (gradingKey?.scale === scale) return gradingKey;
  return listGradingKeyPresets(scale)[0]?.key ?? { scale, thresholds: [] };
}

/** Returns the best grade whose minimum percentage `points` reach. Nothing is rounded up. */
export function convertPointsToGrade(points: number, maxPoints: number, key: GradingKey): number {
  const percent = { numerator: toFixedPoint(points) * 100n, denominator: toFixedPoint(maxPoints) };
  if (key.scale === 'percent') return Math.min(100, roundFraction(percent));

  const threshold = key.thresholds.find(
    ({ minPercent }) =>
      percent.numerator * FIXED_POINT_ONE >= toFixedPoint(minPercent) * percent.denominator,
  );
  return threshold?.value ?? SCALE_DEFINITIONS[key.scale].worst;
}

/** Returns exactly `minPercent` percent of `maxPoints`. */
export function computeMinPoints(minPercent: number, maxPoints: number): number {
  return toExactNumber({
    numerator: toFixedPoint(minPercent) * toFixedPoint(maxPoints),
    denominator: 100n * FIXED_POINT_ONE * FIXED_POINT_ONE,
  });
}
