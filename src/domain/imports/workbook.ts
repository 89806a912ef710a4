import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { normalizeSpacing } from '../text';
import { ImportError, MAX_ROW_COUNT, type Sheet } from './sheet';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_COLUMN_LETTERS = 2;
const FILLED_CELL_PATTERN = /[<:]c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

function unpackXmlEntries(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new ImportError('workbookTooLarge');
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** The reader allocates the whole rectangle up to the last filled cell, however sparse it is. */
function assertCellsWithinLimits(xml: string): void {
  for (const [, columnLetters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    if (Number(rowNumber) > MAX_ROW_COUNT) throw new ImportError('tooManyRows');
    if (columnLetters.length > MAX_COLUMN_LETTERS) throw new ImportError('workbookTooLarge');
  }
}

function formatCell(value: unknown): string {
  // The reader returns a date cell as midnight UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return normalizeSpacing(String(value ?? ''));
}

export async function parseWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const entries = unpackXmlEntries(bytes);
    Object.values(entries).forEach((entry) => assertCellsWithinLimits(strFromU8(entry)));
    // The reader inflates large entries in a Web Worker, which phones lack; stored ones need none.
    const sheets = await readXlsxFile(zipSync(entries, { level: 0 }).buffer as ArrayBuffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
      delimiter: null,
    }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unsupportedFormat');
  }
}
