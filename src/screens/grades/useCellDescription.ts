import { useMemo } from 'react';

import type { GradeEdit } from '../../domain/grading/gradeChanges';
import type { GradeCell } from '../../domain/grading/gradeTable';
import { isFailing } from '../../domain/grading/scales';
import type { GradeScale } from '../../domain/records';
import { hasLosingValues } from '../../domain/records/conflicts';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** Only primitives, so that a memoised cell can compare them. */
export interface CellDescription {
  appearance: 'normal' | 'failing' | 'warning' | 'muted';
  /** Short enough for a table cell. */
  text: string;
  pointsText: string;
  /** `text` in full words. */
  label: string;
  hasComment: boolean;
}

/** `pendingEdit` is an edit of the cell that is not stored yet. A value that it sets is shown. */
export type DescribeCell = (cell: GradeCell, pendingEdit?: GradeEdit) => CellDescription;

export function useCellDescription(scale: GradeScale): DescribeCell {
  const { t } = useTranslation('grades');
  const { formatGrade, formatDecimal } = useGradeFormat();

  return useMemo(() => {
    const statusDescriptions = {
      empty: { appearance: 'normal', text: '', label: t('status.empty') },
      notEnrolled: { appearance: 'muted', text: '', label: t('status.notEnrolled') },
      stillToWrite: {
        appearance: 'warning',
        text: t('table.toWrite'),
        label: t('status.stillToWrite'),
      },
      otherScale: { appearance: 'warning', text: '?', label: t('status.otherScale') },
    } as const;

    const describeGrade = (
      value: number,
      points: number | null,
    ): Omit<CellDescription, 'hasComment'> => {
      const text = formatGrade(value, scale);
      return {
        appearance: isFailing(value, scale) ? 'failing' : 'normal',
        text,
        label: text,
        pointsText: points === null ? '' : formatDecimal(points),
      };
    };

    return (cell, pendingEdit) => {
      const hasComment = Boolean(cell.grade?.comment) || hasLosingValues(cell.grade);
      const input = pendingEdit?.input;
      if (input) return { ...describeGrade(input.value, input.points ?? null), hasComment };
      if (cell.status === 'graded')
        return { ...describeGrade(cell.value, cell.points), hasComment };
      return { ...statusDescriptions[cell.status], pointsText: '', hasComment };
    };
  }, [t, formatGrade, formatDecimal, scale]);
}
