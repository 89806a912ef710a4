import type { TFunction } from 'i18next';

import { countMissedDays, countMissedLessons, type AbsenceTotals } from '../../domain/absences';
import { createCountCell, type ReportTable } from '../../domain/reports/document';

/** The absence totals as the table that screens and exports share. */
export function buildAbsenceTotalsTable(
  t: TFunction<'absences'>,
  totals: AbsenceTotals,
): ReportTable {
  const lessonCounts = [totals.excusedLessons, totals.unexcusedLessons, countMissedLessons(totals)];
  const dayCounts = [totals.excusedDays, totals.unexcusedDays, countMissedDays(totals)];
  return {
    title: t('totals.title'),
    columns: [
      { label: t('totals.kind') },
      { label: t('totals.excused'), isNumeric: true },
      { label: t('totals.unexcused'), isNumeric: true },
      { label: t('totals.total'), isNumeric: true },
    ],
    rows: [
      [t('totals.lessons'), ...lessonCounts.map(createCountCell)],
      [t('totals.days'), ...dayCounts.map(createCountCell)],
      [t('totals.lateCount'), '', '', createCountCell(totals.lateCount)],
      [t('totals.lateMinutes'), '', '', createCountCell(totals.lateMinutes)],
    ],
    footnote: t('totals.rule'),
  };
}
