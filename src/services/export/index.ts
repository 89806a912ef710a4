import type { ExportPorts } from '../../ports/exportPorts';

export function createExportPorts(): ExportPorts {
  return {
    pdf: {
      async renderDocument(document) {
        const { renderWithBundledFonts } = await import('./bundledFonts');
        return renderWithBundledFonts(document);
      },
    },
  };
}
