import type { ReportDocument } from '../domain/reports/document';

export interface RenderedPdf {
  bytes: Uint8Array;
  /** The characters that cannot be printed. Each appears as a question mark. */
  missingCharacters: string[];
}

export interface PdfPort {
  renderDocument(document: ReportDocument): Promise<RenderedPdf>;
}

export interface ExportPorts {
  pdf: PdfPort;
}
