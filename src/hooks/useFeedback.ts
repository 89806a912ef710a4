import { createContext, useContext } from 'react';

import type { IconName } from '../config/icons';

export interface MessageAction {
  label: string;
  onPress: () => void;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

export interface Feedback {
  showMessage: (text: string, action?: MessageAction) => void;
  showError: (text: string) => void;
  /** Resolves with `false` when the dialog is cancelled or dismissed. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Removes the snackbar and cancels the dialog. Either may show a student's name. */
  dismissAll: () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

/** Returns the app's snackbar and dialog functions. Their identity never changes. */
export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider ancestor');
  return feedback;
}
