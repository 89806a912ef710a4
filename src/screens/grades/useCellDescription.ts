import { useMemo } from 'react';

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

export function useCellDescription(scale: GradeScale): (cell: GradeCell) => CellDescription {
  const { t } = useTranslation('grades');
  const { formatGrade, formatDecimal } = useGradeFormat();

  // Translating once per language is far cheaper than once per cell.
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

    return (cell) => {
      const hasComment = Boolean(cell.grade?.comment) || hasLosingValues(cell.grade);
      if (cell.status !== 'graded') {
        return { ...statusDescriptions[cell.status], pointsText: '', hasComment };
      }
      const text = formatGrade(cell.value, scale);
      return {
        appearance: isFailing(cell.value, scale) ? 'failing' : 'normal',
        text,
        label: text,
        pointsText: cell.points === null ? '' : formatDecimal(cell.points),
        hasComment,
      };
    };
  }, [t, formatGrade, formatDecimal, scale]);
}
