/** A number or a date, with the form of it that a spreadsheet reads as such. */
export interface ValueCell {
  text: string;
  spreadsheetValue: string;
}

/** A string is always text, whatever it looks like. */
export type ReportCell = string | ValueCell;

export interface ReportColumn {
  label: string;
  isNumeric?: boolean;
}

export interface ReportTable {
  title: string;
  columns: readonly ReportColumn[];
  rows: readonly (readonly ReportCell[])[];
  /** An explanation below the table. */
  footnote?: string;
  /** Draws rows of a label and a count as a bar chart, in formats that have graphics. */
  isBarChart?: boolean;
}

/** The localised content of an export, independent of its file format. */
export interface ReportDocument {
  title: string;
  /** The student or class that the document is about. */
  subject: string;
  language: string;
  orientation: 'portrait' | 'landscape';
  facts: readonly { label: string; value: ReportCell }[];
  tables: readonly ReportTable[];
  /** The file name without an extension. */
  baseName: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
}

const MAX_FILE_NAME_LENGTH = 80;

export function createCountCell(count: number): ValueCell {
  return { text: String(count), spreadsheetValue: String(count) };
}

export function getCellText(cell: ReportCell | undefined): string {
  return typeof cell === 'object' ? cell.text : (cell ?? '');
}

/** Returns a name that is valid on every file system. */
export function getFileName({ baseName }: ReportDocument, extension: string): string {
  const safeName = baseName.replace(/[\s\u0000-\u001F\\/:*?"<>|#%]+/g, ' ').trim();
  return `${[...safeName].slice(0, MAX_FILE_NAME_LENGTH).join('')}.${extension}`;
}
