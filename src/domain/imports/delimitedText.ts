import { parse } from 'papaparse';

import { normalizeSpacing } from '../text';
import { ImportError, isBlankRow, MAX_ROW_COUNT, type Sheet } from './sheet';

/** In order of preference: names and decimal numbers contain commas, but never tabs. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 200;

/** The length of the longest run of rows that `delimiter` splits into several cells. */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
  let longestRun = 0;
  let currentRun = 0;
  for (const row of data) {
    if (isBlankRow(row)) continue;
    currentRun = row.length > 1 ? currentRun + 1 : 0;
    longestRun = Math.max(longestRun, currentRun);
  }
  return longestRun;
}

// Papa Parse's own guess expects rows of equal width, which a title above the header breaks.
function chooseDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? '\t';
}

/** Parses CSV, tab-separated text or plain lines. */
export function parseDelimitedText(rawText: string): Sheet {
  const text = rawText.replace(/\r+\n?/g, '\n');
  const delimiter = chooseDelimiter(text);
  const rows: string[][] = [];
  let filledRowCount = 0;

  // A quote opens a cell only directly after the delimiter, and people type a space there.
  parse<string[]>(text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"'), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new ImportError('unclosedQuote', rows.length + 1);
      }
      // Exports for Excel write ="07b" to keep a cell as text.
      const row = data.map((cell) => normalizeSpacing(cell.replace(/^="(.*)"$/, '$1')));
      rows.push(row);
      if (!isBlankRow(row)) filledRowCount += 1;
      if (filledRowCount > MAX_ROW_COUNT) throw new ImportError('tooManyRows');
    },
  });
  return { name: '', rows, delimiter };
}
