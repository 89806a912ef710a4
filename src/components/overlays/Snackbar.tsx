import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentWidths, maxFontScales, radii, sizes, spacing } from '../../config/tokens';
import type { MessageAction } from '../../hooks/useFeedback';
import { createStyles, useAppTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../IconButton';
import { Box } from '../primitives/Box';
import { Touchable } from '../primitives/Touchable';
import { Text } from '../Text';

export interface SnackbarMessage {
  text: string;
  action?: MessageAction;
  isError: boolean;
}

interface SnackbarProps {
  message: SnackbarMessage | null;
  /** The top edge is also used while the keyboard covers the bottom one. */
  edge: 'top' | 'bottom';
  bottomOffset: number;
  onDismiss: () => void;
}

export function Snackbar({ message, edge, bottomOffset, onDismiss }: SnackbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const color = message?.isError ? colors.onError : colors.inverseOnSurface;
  const position =
    edge === 'top' || Keyboard.isVisible()
      ? { top: insets.top }
      : { bottom: insets.bottom + bottomOffset };

  const runAction = (): void => {
    onDismiss();
    message?.action?.onPress();
  };

  // The live region stays mounted, as screen readers announce only changes within one.
  return (
    <Box aria-live="polite" style={[styles.region, position]}>
      {message && (
        <Box
          testID="snackbar"
          role={message.isError ? 'alert' : undefined}
          style={[styles.snackbar, message.isError && styles.error]}
        >
          <Text
            variant="caption"
            maxFontSizeMultiplier={maxFontScales.fixedFrame}
            style={[styles.text, { color }]}
          >
            {message.text}
          </Text>
          {message.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={maxFontScales.fixedFrame}
                style={styles.actionLabel}
              >
                {message.action.label}
              </Text>
            </Touchable>
          )}
          <IconButton icon="close" label={t('dismissMessage')} color={color} onPress={onDismiss} />
        </Box>
      )}
    </Box>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  region: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 2,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: contentWidths.narrow,
    minHeight: sizes.denseRow,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: colors.error },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  actionLabel: { color: colors.inversePrimary },
}));
