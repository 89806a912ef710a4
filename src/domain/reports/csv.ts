import Papa from 'papaparse';

import { getDecimalSeparator } from '../grading/format';
import type { ReportCell, ReportDocument } from './document';

const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would run as a formula or convert to a number or a date. */
const CONVERTIBLE_TEXT = /^[\s"]*[=+\-@＝＋－＠]|^[\d\s.,:/%-]+$/;
/** A spreadsheet in another language splits at another delimiter, even inside quotes. */
const FORMULA_AFTER_DELIMITER = /([,;\t\r\n])(?="*[=+\-@])/g;

function toField(cell: ReportCell): string {
  if (typeof cell === 'object') return cell.spreadsheetValue;
  const text = cell.replace(FORMULA_AFTER_DELIMITER, '$1 ');
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

/** Encodes `document` as UTF-8 with the delimiter that Excel expects in the document's language. */
export function renderCsv(document: ReportDocument): Uint8Array {
  const { title, subject, facts, tables, language } = document;
  const rows: (readonly ReportCell[])[] = [
    [title, subject],
    ...facts.map(({ label, value }) => [label, value]),
    ...tables.flatMap((table) => [
      [],
      [table.title],
      table.columns.map((column) => column.label),
      ...table.rows,
      ...(table.footnote ? [[], [table.footnote]] : []),
    ]),
  ];
  const text = Papa.unparse(
    rows.map((row) => row.map(toField)),
    { delimiter: getDecimalSeparator(language) === ',' ? ';' : ',' },
  );
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
