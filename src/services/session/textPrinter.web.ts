import type { TextPrinterPort } from '../../ports/sessionPorts';

export const textPrinter: TextPrinterPort = {
  async printText(text) {
    const frame = document.createElement('iframe');
    // Some browsers do not print a frame with `display: none`.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    document.body.append(frame);
    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error('The print frame has no window');

    const content = frameWindow.document.createElement('pre');
    content.style.whiteSpace = 'pre-wrap';
    content.textContent = text;
    frameWindow.document.body.append(content);
    frameWindow.addEventListener('afterprint', () => frame.remove());
    frameWindow.print();
  },
};
