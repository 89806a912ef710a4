/** A table of trimmed cell texts. Blank rows are kept, so that indexes match the file. */
export interface Sheet {
  name: string;
  rows: string[][];
  /** The separator of a text file; null for a workbook. */
  delimiter: string | null;
}

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

export type ImportErrorCode =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManyStudents'
  | 'workbookTooLarge'
  | 'unsupportedFormat'
  | 'unclosedQuote'
  | 'emptyFile'
  | 'noNameColumns'
  | 'noGradeHeader'
  | 'noTimetableRows';

export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    /** 1-based; 0 if the error concerns the whole file. */
    readonly rowNumber = 0,
  ) {
    super(rowNumber ? `Import failed: ${code} in row ${rowNumber}` : `Import failed: ${code}`);
    this.name = 'ImportError';
  }
}

/** Whether `row` holds nothing but separators, rules and white space. */
export function isBlankRow(row: readonly string[]): boolean {
  return !row.some((cell) => /[\p{L}\d]/u.test(cell));
}

export function getCell(row: readonly string[], columnIndex: number | null): string {
  return columnIndex === null ? '' : (row[columnIndex] ?? '');
}

export function countColumns(rows: readonly string[][]): number {
  return rows.reduce((columnCount, row) => Math.max(columnCount, row.length), 0);
}

export function isTrueForMajority<T>(
  items: readonly T[],
  predicate: (item: T) => boolean,
): boolean {
  return items.filter(predicate).length > items.length / 2;
}
