import { parseGrade } from '../grades';
import { parseDecimal } from '../grading/decimals';
import type { AssessmentType, GradeScale, LocalDate, SchoolClass } from '../records';
import { weightSchema } from '../records/grading';
import { detectClassList, listEntries, type ClassListEntry } from './classList';
import { detectColumns } from './detectColumns';
import { findDate } from './findDate';
import { normalizeHeading } from './headings';
import {
  countColumns,
  getCell,
  isTrueForMajority,
  ImportError,
  isBlankRow,
  type Sheet,
} from './sheet';
import { isImportable, MAX_STUDENTS_PER_CLASS } from './studentImport';

/** A column of a grade sheet, read as an assessment. */
export interface GradeColumn {
  columnIndex: number;
  title: string;
  type: AssessmentType;
  /** Null if the sheet gives no unambiguous date. */
  date: LocalDate | null;
  weight: number;
  /** The text in the weight row if it is no weight, or else empty. */
  unreadableWeight: string;
  isIncluded: boolean;
  /** The text of the cell in each of the sheet's `studentRows`. */
  cells: string[];
}

export interface GradeSheet {
  studentRows: ClassListEntry[];
  /** Rows that hold neither a student nor the dates or weights. */
  skippedRows: ClassListEntry[];
  columns: GradeColumn[];
}

type GradedClass = Pick<SchoolClass, 'gradeScale' | 'schoolYear'>;

const TYPE_PATTERNS: readonly [AssessmentType, RegExp][] = [
  ['homework', /hausaufg|homework|^ha(?![a-z])/i],
  ['oral', /m(ü|ue)ndl|mdl|mitarbeit|somi|oral|referat|abfrage/i],
  ['exam', /(\b|klassen|kurs|schul)arbeit(?!s)|klausur|schulaufg|exam|^(ka|sa)(?![a-z])/i],
];

/** Columns that hold row numbers or computed figures, although their cells can read as grades. */
const NON_ASSESSMENT_PATTERN =
  /^(lfd\.? ?)?(nr|no|id|nummer|number|#)\.?$|[ø⌀]|(\b|durch|noten)schnitt\b|mittelwert|gesamt|summe|zeugnis|endnote|jahresnote|fehl(tage|stunden|zeiten)|absences|average|\bmean\b|overall|total/i;

export function parseWeight(text: string): number | null {
  return weightSchema.safeParse(parseDecimal(text)).data ?? null;
}

/** Also reads "2x", "×2" and "2-fach" as 2, and "25 %" as 0.25. */
function parseWeightCell(text: string): number | null {
  const percent = text.endsWith('%') ? parseDecimal(text.slice(0, -1)) : null;
  return parseWeight(
    percent ? (percent / 100).toFixed(4) : text.replace(/^[x×]|([x×]|-?fach)$/i, ''),
  );
}

/** In a column of raw points, a few low results read as grades too. */
function isGradeColumn(cells: readonly string[], scale: GradeScale): boolean {
  const isGrade = (cell: string): boolean => parseGrade(cell, scale) !== null;
  const results = cells.filter((cell) => isGrade(cell) || parseDecimal(cell) !== null);
  return results.length > 0 && !isTrueForMajority(results, (cell) => !isGrade(cell));
}

/** The sheets that have a header naming the students' column, at least one. */
export function listGradeSheets(sheets: readonly Sheet[]): [Sheet, ...Sheet[]] {
  const [firstSheet, ...otherSheets] = sheets.filter(
    ({ rows }) => detectColumns(rows).headerRowIndex !== -1,
  );
  if (!firstSheet) throw new ImportError('noGradeHeader');
  if (firstSheet.rows.filter((row) => !isBlankRow(row)).length > MAX_STUDENTS_PER_CLASS) {
    throw new ImportError('tooManyStudents');
  }
  return [firstSheet, ...otherSheets];
}

/** A workbook stores a cell that shows "85%" as 0.85. */
function convertFractionsToPercent(cells: string[]): string[] {
  const values = cells.map(parseDecimal);
  if (values.some((value) => value !== null && value > 1)) return cells;
  return cells.map((cell) =>
    cell !== '' && Number(cell) >= 0 ? String(Number((Number(cell) * 100).toFixed(2))) : cell,
  );
}

/** Reads a sheet with one row for each student and one column for each assessment. */
export function parseGradeSheet(sourceSheet: Sheet, schoolClass: GradedClass): GradeSheet {
  const { sheet, mapping } = detectClassList(sourceSheet);
  const { headerRowIndex, ...mappedColumns } = mapping;
  const headerRow = sheet.rows[headerRowIndex] ?? [];

  const nameColumns = [mapping.lastName, mapping.firstName, mapping.fullName];
  const listLabels = (row: string[]): string[] =>
    [row.findIndex(Boolean), ...nameColumns].map((index) => normalizeHeading(getCell(row, index)));
  const findLabelledRow = (labels: readonly string[]): string[] =>
    sheet.rows.find(
      (row) => row !== headerRow && listLabels(row).some((label) => labels.includes(label)),
    ) ?? [];
  const dateRow = findLabelledRow(['datum', 'date']);
  const weightRow = findLabelledRow(['gewicht', 'gewichtung', 'faktor', 'weight']);
  const entries = listEntries({ sheet, mapping }).filter(
    ({ rowIndex }) => sheet.rows[rowIndex] !== dateRow && sheet.rows[rowIndex] !== weightRow,
  );
  const studentRows = entries.filter(isImportable);
  const mayHoldFractions = sheet.delimiter === null && schoolClass.gradeScale === 'percent';

  const readColumn = (columnIndex: number): GradeColumn => {
    const title = getCell(headerRow, columnIndex);
    const rawCells = studentRows.map(({ rowIndex }) =>
      getCell(sheet.rows[rowIndex] ?? [], columnIndex),
    );
    const cells = mayHoldFractions ? convertFractionsToPercent(rawCells) : rawCells;
    const weightText = getCell(weightRow, columnIndex);
    const weight = parseWeightCell(weightText);
    return {
      columnIndex,
      title,
      type: TYPE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? 'other',
      date: findDate(`${getCell(dateRow, columnIndex)} ${title}`, schoolClass.schoolYear),
      weight: weight ?? 1,
      unreadableWeight: weight === null ? weightText : '',
      isIncluded:
        title !== '' &&
        !NON_ASSESSMENT_PATTERN.test(title) &&
        isGradeColumn(cells, schoolClass.gradeScale),
      cells,
    };
  };

  const columns = Array.from({ length: countColumns(sheet.rows) }, (_, columnIndex) => columnIndex)
    .filter((columnIndex) => !Object.values(mappedColumns).includes(columnIndex))
    .map(readColumn)
    .filter(({ cells }) => cells.some(Boolean));
  return { studentRows, skippedRows: entries.filter((entry) => !isImportable(entry)), columns };
}
