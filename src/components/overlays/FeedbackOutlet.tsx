import { useContext, type ReactNode } from 'react';

import { FeedbackLayerContext, type FeedbackLayer } from './overlayContext';

/** Renders the snackbar and the dialog if `sheetId` is frontmost, as a sheet hides all behind it. */
export function FeedbackOutlet({ sheetId }: Pick<FeedbackLayer, 'sheetId'>): ReactNode {
  const layer = useContext(FeedbackLayerContext);
  return layer?.sheetId === sheetId ? layer.content : null;
}
