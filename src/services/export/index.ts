import type { ExportPorts } from '../../ports/exportPorts';

export function createExportPorts(_app?: unknown): ExportPorts {
  return {
    pdf: {
      async renderDocument(document) {
        const { renderWithBundledFonts } = await import('./bundledFonts');
        return renderWithBundledFonts(document);
      },
    },
  };
}
