import type { i18n as I18n, TFunction } from 'i18next';

import { NO_VALUE } from '../../../domain/grading/format';
import type { GradeScale, LocalDate } from '../../../domain/records';
import type { ValueCell } from '../../../domain/reports/document';
import { getFormat, type Format } from '../../../i18n/format';
import { createGradeFormat, type GradeFormat } from '../../../i18n/gradeFormat';

/** The translations and formatters that evaluation screens and exports share. */
export interface ReportFormat extends Format, GradeFormat {
  language: string;
  t: TFunction<'evaluation'>;
  tAbsences: TFunction<'absences'>;
  tGrades: TFunction<'grades'>;
  createAverageCell: (average: number | null) => ValueCell;
  createDecimalCell: (value: number) => ValueCell;
  createGradeCell: (value: number | null, scale: GradeScale) => ValueCell;
  createDateCell: (date: LocalDate) => ValueCell;
}

function createCell(text: string, spreadsheetValue: string = text): ValueCell {
  return { text, spreadsheetValue };
}

export function createReportFormat(i18n: I18n, language: string): ReportFormat {
  const tGrades = i18n.getFixedT(language, 'grades');
  const format = { ...getFormat(language), ...createGradeFormat(tGrades, language) };
  return {
    ...format,
    language,
    t: i18n.getFixedT(language, 'evaluation'),
    tAbsences: i18n.getFixedT(language, 'absences'),
    tGrades,
    createAverageCell: (average) => createCell(format.formatAverage(average)),
    createDecimalCell: (value) => createCell(format.formatDecimal(value)),
    createGradeCell: (value, scale) =>
      value === null
        ? createCell(NO_VALUE)
        : createCell(format.formatGrade(value, scale), format.formatDecimal(value)),
    createDateCell: (date) => createCell(format.formatDate(date, 'short'), date),
  };
}
