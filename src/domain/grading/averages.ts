import { computeWeightedTotals } from '../grades';
import { groupBy } from '../groupBy';
import type { Assessment, AssessmentType, GradeGroup, SchoolClass } from '../records';
import { roundFraction, toExactNumber, toFixedPoint, type Fraction } from './decimals';
import type { GradeEntry } from './entries';
import { ASSESSMENT_TYPES } from './scales';

export type AverageMethod = 'weighted' | 'groups';

export interface GroupAverage extends GradeGroup {
  entries: GradeEntry[];
  weightedSum: number;
  weightSum: number;
  /** Rounded for display. The overall average uses the unrounded mean. */
  value: number | null;
}

/** An average with the sums behind it. The weighted method has one group, of all types. */
export interface Average {
  method: AverageMethod;
  value: number | null;
  groups: GroupAverage[];
}

export interface TypeAverage {
  type: AssessmentType;
  average: Average;
}

/** What the grades of one assessment add to a weighted sum. */
export interface SumTerm {
  assessment: Assessment;
  gradeCount: number;
  valueSum: number;
  /** `valueSum` × the weight of `assessment` */
  product: number;
}

type AverageSettings = Pick<SchoolClass, 'gradeGroups'>;

export const DEFAULT_GRADE_GROUPS: readonly GradeGroup[] = [
  { types: ['exam'], share: 50 },
  { types: ['oral', 'homework', 'other'], share: 50 },
];

const ALL_TYPES_GROUP: GradeGroup = { types: [...ASSESSMENT_TYPES], share: 100 };

function getAverageMethod({ gradeGroups }: AverageSettings): AverageMethod {
  return gradeGroups?.length ? 'groups' : 'weighted';
}

/** Σ(mean × share) / Σ(share) over the groups that have a mean, so an empty group has no effect. */
function combineMeans(groups: readonly { mean: Fraction | null; share: number }[]): number | null {
  let numerator = 0n;
  let denominator = 1n;
  let shareSum = 0n;
  for (const { mean, share } of groups) {
    if (!mean) continue;
    numerator = numerator * mean.denominator + mean.numerator * toFixedPoint(share) * denominator;
    denominator *= mean.denominator;
    shareSum += toFixedPoint(share);
  }
  return shareSum === 0n ? null : roundFraction({ numerator, denominator: denominator * shareSum });
}

/** Averages `entries` by the method of the class. Only the final result is rounded. */
export function computeAverage(entries: readonly GradeEntry[], settings: AverageSettings): Average {
  const definitions = settings.gradeGroups?.length ? settings.gradeGroups : [ALL_TYPES_GROUP];
  const groups = definitions.map(({ types, share }) => {
    const groupEntries = entries.filter((entry) => types.includes(entry.assessment.type));
    return { types, share, entries: groupEntries, ...computeWeightedTotals(groupEntries) };
  });
  return {
    method: getAverageMethod(settings),
    value: combineMeans(groups),
    groups: groups.map(({ mean, weightedSum, weightSum, ...group }) => ({
      ...group,
      weightedSum: toExactNumber(weightedSum),
      weightSum: toExactNumber(weightSum),
      value: mean && roundFraction(mean),
    })),
  };
}

/** The weighted average of the `entries` of one assessment type, whatever the class's method. */
export function computeTypeAverage(entries: readonly GradeEntry[], type: AssessmentType): Average {
  const typeEntries = entries.filter((entry) => entry.assessment.type === type);
  return computeAverage(typeEntries, { gradeGroups: null });
}

export function listTypeAverages(entries: readonly GradeEntry[]): TypeAverage[] {
  return ASSESSMENT_TYPES.map((type) => ({ type, average: computeTypeAverage(entries, type) }));
}

export function listSumTerms(entries: readonly GradeEntry[]): SumTerm[] {
  return [...groupBy(entries, (entry) => entry.assessment)].map(([assessment, termEntries]) => {
    const unweightedValues = termEntries.map(({ value }) => ({ value, weight: 1 }));
    return {
      assessment,
      gradeCount: termEntries.length,
      valueSum: toExactNumber(computeWeightedTotals(unweightedValues).weightedSum),
      product: toExactNumber(computeWeightedTotals(termEntries).weightedSum),
    };
  });
}
