import type { TextPrinterPort } from '../../ports/sessionPorts';

export const textPrinter: TextPrinterPort = {
  async printText(text) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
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
