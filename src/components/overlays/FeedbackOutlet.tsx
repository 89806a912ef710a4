import { useContext, type ReactNode } from 'react';

import { FeedbackLayerContext, SheetIdContext } from './overlayContext';

/**
 * Renders the snackbar and the dialog if this is the frontmost layer. A native modal hides the
 * views behind it, and iOS presents a second modal only from within the first.
 */
export function FeedbackOutlet(): ReactNode {
  const layer = useContext(FeedbackLayerContext);
  const sheetId = useContext(SheetIdContext);
  return layer?.sheetId === sheetId ? layer.content : null;
}
