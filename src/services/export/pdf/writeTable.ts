import { yieldToEventLoop } from '../../../domain/eventLoop';
import { getCellText, type ReportTable } from '../../../domain/reports/document';
import { distributeWidth, type ColumnExtent } from './columnWidths';
import { getLineHeight, PAGE_MARGIN, type PageWriter, type TextStyle } from './PageWriter';
import { PRINT_COLORS, TEXT_STYLES } from './styles';
import { splitWords } from './Typeface';

interface RowLayout {
  style: TextStyle;
  /** The wrapped lines of each cell. */
  cells: string[][];
}

const CELL_PADDING_X = 4;
const CELL_PADDING_Y = 3;
const RULE_HEIGHT = 0.5;
/** Absorbs rounding, so that text that was measured to fit does not wrap. */
const WIDTH_TOLERANCE = 0.1;
/** A longer word, such as a URL, breaks instead of squeezing the other columns. */
const MAX_WORD_WIDTH = 110;
/** A taller row continues on the next page instead of moving there. */
const MAX_UNBROKEN_ROW_HEIGHT = 100;
const HEADING_MARGIN_TOP = 16;
const HEADING_MARGIN_BOTTOM = 5;

/** Writes a heading on the page that also has room for `contentHeight` below it. */
export async function writeHeading(
  writer: PageWriter,
  title: string,
  contentHeight: number,
): Promise<void> {
  writer.cursor += HEADING_MARGIN_TOP;
  await writer.reserveHeight(
    getLineHeight(TEXT_STYLES.heading) + HEADING_MARGIN_BOTTOM + contentHeight,
  );
  await writer.writeParagraph(title, TEXT_STYLES.heading);
  writer.cursor += HEADING_MARGIN_BOTTOM;
}

function measureTexts(writer: PageWriter, texts: string[], style: TextStyle): ColumnExtent {
  const typeface = writer.typefaces[style.weight];
  const getMaxWidth = (lines: string[]): number =>
    lines.reduce((max, line) => Math.max(max, typeface.measureLine(line, style.size)), 0);
  const paragraphs = texts.flatMap((text) => typeface.splitParagraphs(text));
  const words = paragraphs.flatMap(splitWords).map((word) => word.trimEnd());
  const padding = 2 * CELL_PADDING_X + WIDTH_TOLERANCE;
  return {
    minWidth: Math.min(getMaxWidth(words), MAX_WORD_WIDTH) + padding,
    maxWidth: getMaxWidth(paragraphs) + padding,
  };
}

function computeColumnWidths(writer: PageWriter, { columns, rows }: ReportTable): number[] {
  const extents = columns.map(({ label }, index) => {
    const head = measureTexts(writer, [label], TEXT_STYLES.tableHead);
    const texts = rows.map((row) => getCellText(row[index]));
    const body = measureTexts(writer, texts, TEXT_STYLES.body);
    return { minWidth: Math.max(head.minWidth, body.minWidth), maxWidth: body.maxWidth };
  });
  return distributeWidth(extents, writer.contentWidth);
}

function getRowHeight({ cells, style }: RowLayout): number {
  const lineCount = Math.max(...cells.map((lines) => lines.length));
  return lineCount * getLineHeight(style) + 2 * CELL_PADDING_Y + RULE_HEIGHT;
}

/** Writes `table` with its head repeated on every page. */
export async function writeTable(writer: PageWriter, table: ReportTable): Promise<void> {
  const widths = computeColumnWidths(writer, table);
  await yieldToEventLoop();

  const layOutRow = (texts: string[], style: TextStyle): RowLayout => ({
    style,
    cells: widths.map((width, index) =>
      writer.wrapText(texts[index] ?? '', style, width - 2 * CELL_PADDING_X),
    ),
  });

  const writeRow = (row: RowLayout): void => {
    let left = PAGE_MARGIN + CELL_PADDING_X;
    widths.forEach((width, index) => {
      const box = { left, top: writer.cursor + CELL_PADDING_Y, width: width - 2 * CELL_PADDING_X };
      const alignment = table.columns[index]?.isNumeric ? 'right' : 'left';
      writer.drawLines(row.cells[index] ?? [], row.style, box, alignment);
      left += width;
    });
    writer.cursor += getRowHeight(row);
    const ruleBox = { ...writer.getContentBox(), top: writer.cursor - RULE_HEIGHT };
    writer.fillRectangle(ruleBox, RULE_HEIGHT, PRINT_COLORS.border);
  };

  const labels = table.columns.map((column) => column.label);
  const head = layOutRow(labels, TEXT_STYLES.tableHead);
  const writeHead = (): void => {
    writer.fillRectangle(writer.getContentBox(), getRowHeight(head), PRINT_COLORS.tint);
    writeRow(head);
  };

  const writeBodyRow = async (row: RowLayout): Promise<void> => {
    const height = getRowHeight(row);
    if (height <= writer.remainingHeight) return writeRow(row);

    let lineCount = 0;
    if (writer.remainingHeight >= MAX_UNBROKEN_ROW_HEIGHT) {
      lineCount = Math.floor(writer.remainingHeight / getLineHeight(row.style)) - 1;
      writeRow({ ...row, cells: row.cells.map((lines) => lines.slice(0, lineCount)) });
    }
    await writer.startPage();
    writeHead();
    return writeBodyRow({ ...row, cells: row.cells.map((lines) => lines.slice(lineCount)) });
  };

  const rows = table.rows.map((row) => layOutRow(row.map(getCellText), TEXT_STYLES.body));
  const bodyHeight = rows.reduce((sum, row) => sum + getRowHeight(row), 0);
  const firstPartHeight = getRowHeight(head) + Math.min(bodyHeight, MAX_UNBROKEN_ROW_HEIGHT);
  await writeHeading(writer, table.title, firstPartHeight);
  writeHead();
  for (const row of rows) await writeBodyRow(row);
}
