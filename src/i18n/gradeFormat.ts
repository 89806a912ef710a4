import type { TFunction } from 'i18next';

import { formatAverage, formatDecimal, formatGrade } from '../domain/grading/format';
import type { Assessment, AssessmentType, GradeScale, SchoolClass } from '../domain/records';

export interface GradeFormat {
  formatGrade: (value: number, scale: GradeScale) => string;
  formatAverage: (average: number | null) => string;
  formatDecimal: (value: number) => string;
  formatTypes: (types: readonly AssessmentType[]) => string;
  /** Names the method by which the class averages, with its shares. */
  formatMethod: (schoolClass: Pick<SchoolClass, 'gradeGroups'>) => string;
  /** Describes the valid inputs for a grade of `assessment`. */
  formatInputHint: (assessment: Pick<Assessment, 'maxPoints'>, scale: GradeScale) => string;
}

export function createGradeFormat(t: TFunction<'grades'>, language: string): GradeFormat {
  const formatTypes: GradeFormat['formatTypes'] = (types) =>
    types.map((type) => t(`types.${type}`)).join(', ');

  return {
    formatGrade: (value, scale) => formatGrade(value, scale, language),
    formatAverage: (average) => formatAverage(average, language),
    formatDecimal: (value) => formatDecimal(value, language),
    formatTypes,
    formatMethod: ({ gradeGroups }) => {
      if (!gradeGroups?.length) return t('method.weighted');
      const groups = gradeGroups.map(
        ({ types, share }) => `${formatDecimal(share, language)} (${formatTypes(types)})`,
      );
      return t('method.groupsDetail', { groups: groups.join(' : ') });
    },
    formatInputHint: ({ maxPoints }, scale) =>
      maxPoints
        ? t('inputHints.points', { maxPoints: formatDecimal(maxPoints, language) })
        : t(`inputHints.${scale}`),
  };
}
