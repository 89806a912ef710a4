import { parseDelimitedText } from './delimitedText';
import { ImportError, isBlankRow, MAX_IMPORT_BYTES, type Sheet } from './sheet';
import { parseWorkbook } from './workbook';

interface SourceFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** PDF, RTF, and the HTML or XML that some school software saves as ".xls". */
const MARKUP_PATTERN = /^\s*(%PDF|\{\\rtf|<[a-z?!])/i;

async function parseTextFile(bytes: Uint8Array): Promise<Sheet[]> {
  const { decodeText } = await import('./decodeText');
  const text = decodeText(bytes);
  if (text.includes('\0') || MARKUP_PATTERN.test(text)) throw new ImportError('unsupportedFormat');
  return [parseDelimitedText(text)];
}

/** Reads a CSV, text or .xlsx file. Resolves with its sheets that have content, at least one. */
export async function readSheets(file: SourceFile): Promise<[Sheet, ...Sheet[]]> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge');
  if (file.sizeBytes === 0) throw new ImportError('emptyFile');

  const bytes = await file.readBytes();
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const sheets = isWorkbook ? await parseWorkbook(bytes) : await parseTextFile(bytes);

  const [firstSheet, ...otherSheets] = sheets.filter(({ rows }) => !rows.every(isBlankRow));
  if (!firstSheet) throw new ImportError('emptyFile');
  return [firstSheet, ...otherSheets];
}
