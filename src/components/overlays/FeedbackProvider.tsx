import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { FeedbackContext, type ConfirmOptions, type Feedback } from '../../hooks/useFeedback';
import { ConfirmDialog } from './ConfirmDialog';
import { FeedbackOutlet } from './FeedbackOutlet';
import { ModalHost } from './ModalLayer';
import {
  FeedbackLayerContext,
  OverlayRegistryContext,
  type BottomBarEntry,
  type OverlayRegistry,
} from './overlayContext';
import { Snackbar, type SnackbarMessage } from './Snackbar';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

interface Confirmation extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

function registerItem<Item>(setItems: Dispatch<SetStateAction<Item[]>>, item: Item): () => void {
  setItems((items) => [...items, item]);
  return () => setItems((items) => items.filter((other) => other !== item));
}

/** The app's one host for snackbars and confirmation dialogs. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const [bottomBars, setBottomBars] = useState<BottomBarEntry[]>([]);
  const resolveConfirmation = useRef<(isConfirmed: boolean) => void>(null);

  const feedback = useMemo((): Feedback => {
    const onAnswer = (isConfirmed: boolean): void => {
      setConfirmation(null);
      resolveConfirmation.current?.(isConfirmed);
    };
    return {
      showMessage: (text, action) => setMessage({ text, action, isError: false }),
      showError: (text) => setMessage({ text, isError: true }),
      confirm: (options) =>
        new Promise((resolve) => {
          onAnswer(false);
          resolveConfirmation.current = resolve;
          setConfirmation({ ...options, onAnswer });
        }),
      dismissAll: () => {
        setMessage(null);
        onAnswer(false);
      },
    };
  }, []);

  const registry = useMemo(
    (): OverlayRegistry => ({
      registerSheet: (sheetId) => {
        // An earlier message would cover the header of the sheet, and its Undo would seem to apply there.
        setMessage((current) => (current?.isError ? current : null));
        return registerItem(setSheetIds, sheetId);
      },
      registerBottomBar: (bar) => registerItem(setBottomBars, bar),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    // An error stays until it is dismissed or replaced.
    if (message.isError) return;
    const durationMs = message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  const sheetId = sheetIds.at(-1) ?? null;
  const bottomOffset = bottomBars.reduce((sum, bar) => sum + bar.height, 0);
  const content = (
    <>
      <Snackbar
        message={message}
        edge={sheetId === null ? 'bottom' : 'top'}
        bottomOffset={bottomOffset}
        onDismiss={() => setMessage(null)}
      />
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayRegistryContext value={registry}>
        <FeedbackLayerContext value={{ sheetId, content }}>
          <ModalHost>
            {children}
            <FeedbackOutlet sheetId={null} />
          </ModalHost>
        </FeedbackLayerContext>
      </OverlayRegistryContext>
    </FeedbackContext>
  );
}
