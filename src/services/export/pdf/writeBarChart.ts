import { getCellText, type ReportTable } from '../../../domain/reports/document';
import { getLineHeight, PAGE_MARGIN, type PageWriter } from './PageWriter';
import { PRINT_COLORS, TEXT_STYLES } from './styles';
import { writeHeading } from './writeTable';

const MAX_BAR_HEIGHT = 48;
const BAR_WIDTH = 22;
const AXIS_HEIGHT = 0.5;
const LABEL_HEIGHT = getLineHeight(TEXT_STYLES.body) + 2;

/** Writes one bar for each row of a label and a count. */
export async function writeBarChart(
  writer: PageWriter,
  { title, rows }: ReportTable,
): Promise<void> {
  await writeHeading(writer, title, MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT);

  const bars = rows.map(([label, count]) => ({
    label: getCellText(label),
    count: Number(getCellText(count)),
  }));
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  const width = writer.contentWidth / bars.length;
  const axisTop = writer.cursor + LABEL_HEIGHT + MAX_BAR_HEIGHT;

  bars.forEach(({ label, count }, index) => {
    const left = PAGE_MARGIN + index * width;
    const height = (count / maxCount) * MAX_BAR_HEIGHT;
    const top = axisTop - height;
    const barBox = { left: left + (width - BAR_WIDTH) / 2, top, width: BAR_WIDTH };
    writer.fillRectangle(barBox, height, PRINT_COLORS.primary);
    writer.drawLines([label], TEXT_STYLES.body, { left, top: axisTop + 2, width }, 'center');
    const countBox = { left, top: top - LABEL_HEIGHT, width };
    writer.drawLines([`${count}×`], TEXT_STYLES.label, countBox, 'center');
  });

  const axisBox = { ...writer.getContentBox(), top: axisTop };
  writer.fillRectangle(axisBox, AXIS_HEIGHT, PRINT_COLORS.controlBorder);
  writer.cursor = axisTop + LABEL_HEIGHT;
}
