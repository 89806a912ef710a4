import { printAsync } from 'expo-print';

import type { TextPrinterPort } from '../../ports/sessionPorts';

export const textPrinter: TextPrinterPort = {
  async printText(text) {
    const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const html = `<meta charset="utf-8"><pre style="white-space: pre-wrap">${escapedText}</pre>`;
    try {
      await printAsync({ html, margins: { top: 56, right: 56, bottom: 56, left: 56 } });
    } catch (error) {
      // iOS rejects when the user closes the dialog without printing.
      const code = error instanceof Error && 'code' in error ? error.code : undefined;
      if (code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
