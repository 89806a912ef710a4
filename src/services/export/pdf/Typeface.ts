// Newer forks of fontkit throw on phones, whose TextDecoder supports only UTF-8.
import fontkit, { type Font } from '@pdf-lib/fontkit';
import type { PDFDocument, PDFFont, PDFHexString } from 'pdf-lib';

import { memoize } from '../../../domain/memoize';
import { hasRightToLeftScript, splitBidiRuns, type BidiRun } from './bidiRuns';

/** Control, zero-width and direction characters, and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;
const NON_ASCII_CHARACTER = /[^\n -~]/gu;
/** The font has this script, but its shaper needs a global `regeneratorRuntime`. */
const TIFINAGH_CHARACTER = /[\u2D30-\u2D70]/;

/** Splits `text` after each space and hyphen, which are where a line may break. */
export function splitWords(text: string): string[] {
  return text.match(/[^ -]+[ -]*|[ -]/g) ?? [];
}

/** An embedded font that measures, wraps and shapes text. Widths are in points. */
export class Typeface {
  readonly missingCharacters = new Set<string>();

  private constructor(
    readonly pdfFont: PDFFont,
    private readonly font: Font,
  ) {}

  static async embed(pdf: PDFDocument, fontBytes: Uint8Array): Promise<Typeface> {
    pdf.registerFontkit(fontkit);
    const pdfFont = await pdf.embedFont(fontBytes, { subset: true });
    return new Typeface(pdfFont, fontkit.create(fontBytes));
  }

  /** Returns the glyphs of each run of `line`, from left to right. */
  readonly encodeLine = memoize((line: string): PDFHexString[] =>
    splitBidiRuns(line).map((run) => this.pdfFont.encodeText(this.orientRun(run))),
  );

  private readonly measureUnitWidth = memoize((word: string): number =>
    this.pdfFont.widthOfTextAtSize(word, 1),
  );

  measureLine(line: string, size: number): number {
    return splitWords(line).reduce((sum, word) => sum + this.measureUnitWidth(word), 0) * size;
  }

  /** Splits `text` at its line breaks into lines that hold only characters of this font. */
  splitParagraphs(text: string): string[] {
    return text
      .replace(INVISIBLE_CHARACTERS, '')
      .normalize('NFC')
      .replace(/[^\S\n]+/g, ' ')
      .replace(NON_ASCII_CHARACTER, (character) => this.substituteCharacter(character))
      .trim()
      .split(/ ?\n ?/);
  }

  wrapText(text: string, size: number, maxWidth: number): string[] {
    const maxUnitWidth = maxWidth / size;
    return this.splitParagraphs(text).flatMap((paragraph) => {
      const parts = splitWords(paragraph).flatMap((word) =>
        this.measureUnitWidth(word.trimEnd()) > maxUnitWidth ? [...word] : word,
      );
      return this.fillLines(parts, maxUnitWidth);
    });
  }

  private fillLines(parts: readonly string[], maxUnitWidth: number): string[] {
    const lines = [''];
    let lineWidth = 0;
    for (const part of parts) {
      if (lineWidth > 0 && lineWidth + this.measureUnitWidth(part.trimEnd()) > maxUnitWidth) {
        lines.push('');
        lineWidth = 0;
      }
      lines[lines.length - 1] += part;
      lineWidth += this.measureUnitWidth(part);
    }
    return lines.map((line) => line.trimEnd());
  }

  private substituteCharacter(character: string): string {
    const hasGlyph = this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
    if (hasGlyph && !TIFINAGH_CHARACTER.test(character)) return character;
    this.missingCharacters.add(character);
    return '?';
  }

  /**
   * fontkit takes a run's direction from its script. That is wrong for Arabic digits and for
   * punctuation between right-to-left words, so such runs are reversed beforehand.
   */
  private orientRun({ text, direction }: BidiRun): string {
    if (direction === 'ltr' && !hasRightToLeftScript(text)) return text;
    return this.font.layout(text).direction === direction ? text : [...text].reverse().join('');
  }
}
