import PDFParser from 'pdf2json';

import { groupBy } from '../../src/domain/groupBy';

const ERRORS_ONLY_VERBOSITY = -1;

/** Resolves with the lines of each page. The cells of a line are joined by " | ". */
export function readPdfPages(bytes: Uint8Array): Promise<string[][]> {
  const parser = new PDFParser();
  return new Promise((resolve, reject) => {
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({ Pages }) =>
      resolve(
        Pages.map(({ Texts }) =>
          [...groupBy(Texts, (text) => text.y).values()].map((texts) =>
            texts.map((text) => text.R[0].T).join(' | '),
          ),
        ),
      ),
    );
    // The parser reads the whole underlying ArrayBuffer, so it must not get a pooled Buffer.
    parser.parseBuffer(Buffer.from(new Uint8Array(bytes).buffer), ERRORS_ONLY_VERBOSITY);
  });
}
