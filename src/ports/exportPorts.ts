import type { ReportDocument } from '../domain/reports/document';

export interface RenderedPdf {
  bytes: Uint8Array;
  /** The characters that the font lacks. Each is printed as a question mark. */
  missingCharacters: string[];
}

export interface PdfPort {
  renderDocument(document: ReportDocument): Promise<RenderedPdf>;
}

export interface ExportPorts {
  pdf: PdfPort;
}
