import {
  beginText,
  endText,
  moveText,
  PageSizes,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
  PDFName,
  type PDFDocument,
  type PDFPage,
  type RGB,
} from 'pdf-lib';

import { yieldToEventLoop } from '../../../domain/eventLoop';
import type { ReportDocument } from '../../../domain/reports/document';
import type { Typeface } from './Typeface';

export type FontWeight = 'regular' | 'bold';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  /** A colour as "#RRGGBB". */
  color: string;
}

/** A position on the page in points. `top` is measured from the upper edge. */
export interface Box {
  left: number;
  top: number;
  width: number;
}

export type TextAlignment = 'left' | 'center' | 'right';

export const PAGE_MARGIN = 42;
const FOOTER_HEIGHT = 10;
const ALIGNMENT_OFFSETS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

export function getLineHeight(style: TextStyle): number {
  return style.size * 1.3;
}

function parseColor(color: string): RGB {
  const parseChannel = (start: number): number => parseInt(color.slice(start, start + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

/** Draws on A4 pages from top to bottom. */
export class PageWriter {
  page: PDFPage;
  /** The top of the free space on `page`. */
  cursor = PAGE_MARGIN;
  readonly contentWidth: number;
  readonly contentBottom: number;
  private readonly pageSize: [number, number];

  constructor(
    private readonly pdf: PDFDocument,
    readonly typefaces: Record<FontWeight, Typeface>,
    orientation: ReportDocument['orientation'],
  ) {
    const [shortSide, longSide] = PageSizes.A4;
    this.pageSize = orientation === 'portrait' ? [shortSide, longSide] : [longSide, shortSide];
    this.contentWidth = this.pageSize[0] - 2 * PAGE_MARGIN;
    this.contentBottom = this.pageSize[1] - PAGE_MARGIN - FOOTER_HEIGHT;
    this.page = pdf.addPage(this.pageSize);
  }

  get remainingHeight(): number {
    return this.contentBottom - this.cursor;
  }

  /** Also yields to the event loop, so that a long document does not freeze the screen. */
  async startPage(): Promise<void> {
    await yieldToEventLoop();
    this.page = this.pdf.addPage(this.pageSize);
    this.cursor = PAGE_MARGIN;
  }

  async reserveHeight(height: number): Promise<void> {
    if (height > this.remainingHeight) await this.startPage();
  }

  wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    return this.typefaces[style.weight].wrapText(text, style.size, maxWidth);
  }

  /** Draws `lines`, which must come from `wrapText`, without moving the cursor. */
  drawLines(lines: string[], style: TextStyle, box: Box, alignment: TextAlignment = 'left'): void {
    const typeface = this.typefaces[style.weight];
    this.page.node.setFontDictionary(PDFName.of(style.weight), typeface.pdfFont.ref);
    lines.forEach((line, index) => {
      const spareWidth = box.width - typeface.measureLine(line, style.size);
      const baseline = box.top + index * getLineHeight(style) + style.size;
      this.page.pushOperators(
        beginText(),
        setFillingColor(parseColor(style.color)),
        setFontAndSize(style.weight, style.size),
        moveText(box.left + spareWidth * ALIGNMENT_OFFSETS[alignment], this.pageSize[1] - baseline),
        ...typeface.encodeLine(line).map(showText),
        endText(),
      );
    });
  }

  /** Draws `text` across the page and moves the cursor below it. */
  async writeParagraph(text: string, style: TextStyle): Promise<void> {
    for (const line of this.wrapText(text, style, this.contentWidth)) {
      await this.reserveHeight(getLineHeight(style));
      this.drawLines([line], style, this.getContentBox());
      this.cursor += getLineHeight(style);
    }
  }

  fillRectangle({ left, top, width }: Box, height: number, color: string): void {
    const y = this.pageSize[1] - top - height;
    this.page.drawRectangle({ x: left, y, width, height, color: parseColor(color) });
  }

  /** Returns the box that starts at the cursor and spans the content width. */
  getContentBox(): Box {
    return { left: PAGE_MARGIN, top: this.cursor, width: this.contentWidth };
  }
}
