import { PDFDocument } from 'pdf-lib';

import { yieldToEventLoop } from '../../../domain/eventLoop';
import { getCellText, type ReportDocument } from '../../../domain/reports/document';
import type { RenderedPdf } from '../../../ports/exportPorts';
import { getLineHeight, PAGE_MARGIN, PageWriter, type FontWeight } from './PageWriter';
import { TEXT_STYLES } from './styles';
import { Typeface } from './Typeface';
import { writeBarChart } from './writeBarChart';
import { writeTable } from './writeTable';

const FACT_LABEL_WIDTH = 90;
const PARAGRAPH_GAP = 5;
const FOOTER_GAP = 14;
const PAGE_NUMBER_WIDTH = 90;

async function writeTitleBlock(writer: PageWriter, document: ReportDocument): Promise<void> {
  await writer.writeParagraph(document.title, TEXT_STYLES.title);
  await writer.writeParagraph(document.subject, TEXT_STYLES.subject);
  writer.cursor += PARAGRAPH_GAP;

  for (const { label, value } of document.facts) {
    const labelBox = writer.getContentBox();
    const valueBox = { ...labelBox, left: PAGE_MARGIN + FACT_LABEL_WIDTH };
    const labelLines = writer.wrapText(label, TEXT_STYLES.label, FACT_LABEL_WIDTH);
    const valueWidth = writer.contentWidth - FACT_LABEL_WIDTH;
    const valueLines = writer.wrapText(getCellText(value), TEXT_STYLES.body, valueWidth);
    writer.drawLines(labelLines, TEXT_STYLES.label, labelBox);
    writer.drawLines(valueLines, TEXT_STYLES.body, valueBox);
    const lineCount = Math.max(labelLines.length, valueLines.length);
    writer.cursor += lineCount * getLineHeight(TEXT_STYLES.body) + 1;
  }
}

function drawFooter(writer: PageWriter, document: ReportDocument, pageLabel: string): void {
  const style = TEXT_STYLES.footnote;
  const box = { ...writer.getContentBox(), top: writer.contentBottom + FOOTER_GAP };
  const caption = `${document.title} · ${document.subject}`;
  writer.drawLines(writer.wrapText(caption, style, box.width - PAGE_NUMBER_WIDTH), style, box);
  writer.drawLines(writer.wrapText(pageLabel, style, PAGE_NUMBER_WIDTH), style, box, 'right');
}

export async function renderPdf(
  document: ReportDocument,
  fontBytes: Record<FontWeight, Uint8Array>,
): Promise<RenderedPdf> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(document.title);
  pdf.setLanguage(document.language);
  pdf.setCreator('Kladde');
  const regular = await Typeface.embed(pdf, fontBytes.regular);
  const bold = await Typeface.embed(pdf, fontBytes.bold);
  const writer = new PageWriter(pdf, { regular, bold }, document.orientation);

  await yieldToEventLoop();
  await writeTitleBlock(writer, document);
  for (const table of document.tables) {
    await yieldToEventLoop();
    await (table.isBarChart ? writeBarChart(writer, table) : writeTable(writer, table));
    if (table.footnote) {
      writer.cursor += PARAGRAPH_GAP;
      await writer.writeParagraph(table.footnote, TEXT_STYLES.footnote);
    }
  }
  pdf.getPages().forEach((page, index, pages) => {
    writer.page = page;
    drawFooter(writer, document, document.formatPageNumber(index + 1, pages.length));
  });

  await yieldToEventLoop();
  return {
    bytes: await pdf.save(),
    missingCharacters: [...new Set([...regular.missingCharacters, ...bold.missingCharacters])],
  };
}
