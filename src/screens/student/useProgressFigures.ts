import type { Figure } from '../../components';
import { countMissedLessons } from '../../domain/absences';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { StudentProgress } from './useStudentProgress';

export function useProgressFigures(
  { average, entries, absenceTotals }: StudentProgress,
  onPressAverage?: () => void,
): Figure[] {
  const { t } = useTranslation('students');
  const { formatAverage } = useGradeFormat();
  return [
    {
      label: t('figures.average'),
      value: formatAverage(average.value),
      testID: 'student-average',
      onPress: onPressAverage,
    },
    { label: t('figures.grades'), value: entries.length },
    {
      label: t('figures.missedLessons'),
      value: countMissedLessons(absenceTotals),
      testID: 'student-missed-lessons',
    },
  ];
}
