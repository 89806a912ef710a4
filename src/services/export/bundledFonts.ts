import boldFontAsset from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf';
import regularFontAsset from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf';
import { Asset } from 'expo-asset';

import type { ReportDocument } from '../../domain/reports/document';
import type { RenderedPdf } from '../../ports/exportPorts';
import { renderPdf } from './pdf/renderPdf';
import { readAsset } from './readAsset';

/** Uses DejaVu Sans, which covers Latin, Greek, Cyrillic and Arabic. Lexend has only Latin. */
export async function renderWithBundledFonts(document: ReportDocument): Promise<RenderedPdf> {
  const [regular, bold] = await Promise.all([
    readAsset(Asset.fromModule(regularFontAsset)),
    readAsset(Asset.fromModule(boldFontAsset)),
  ]);
  return renderPdf(document, { regular, bold });
}
