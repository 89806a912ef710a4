import type { ViewerPort } from '../../ports/libraryPorts';
import { createTemporaryUrl, share } from '../device/files.web';

export const viewer: ViewerPort = {
  async openFile(file) {
    // A blob URL has this site's origin, so a type that can run scripts must only be downloaded.
    const isViewable = file.mimeType === 'application/pdf' && navigator.pdfViewerEnabled;
    // A pop-up blocker refuses the tab if the file took long to arrive.
    const tab = isViewable ? window.open(createTemporaryUrl(file)) : null;
    if (!tab) await share.shareFile(file);
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
};
