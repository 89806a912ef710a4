import { useContext, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH, spacing } from '../../config/tokens';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useIsWide } from '../../hooks/useIsWide';
import { useIsScreenFocused } from '../../hooks/useScreenContext';
import { createStyles } from '../../hooks/useTheme';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { useTranslation } from '../../i18n/useTranslation';
import { ErrorBoundary } from '../ErrorBoundary';
import { ErrorState } from '../ErrorState';
import { IconButton } from '../IconButton';
import { Box } from '../primitives/Box';
import { Text } from '../Text';
import { FeedbackOutlet } from './FeedbackOutlet';
import { ModalFrame } from './ModalFrame';
import { OverlayRegistryContext } from './overlayContext';

interface SheetProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed below the content, above the keyboard. */
  footer?: ReactNode;
  /** Asks before closing, because the sheet holds unsaved input. */
  dirty?: boolean;
  /** Turn off when a child, such as a virtualised list, scrolls by itself. */
  scroll?: boolean;
  /** Makes the dialog wide enough for a picture or a table. */
  large?: boolean;
}

const DIALOG_WIDTHS = { regular: 520, large: 960 };

/** A bottom sheet, or a centred dialog in the wide layout. */
export function Sheet({ visible = true, ...props }: SheetProps): ReactElement | null {
  const isFocused = useIsScreenFocused();
  return visible && isFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
  dirty = false,
  scroll = true,
  large = false,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const confirmDiscard = useConfirmDiscard();
  const registry = useContext(OverlayRegistryContext);
  const sheetId = useId();

  useUnloadWarning(dirty);
  useEffect(() => registry?.registerSheet(sheetId), [registry, sheetId]);

  const requestClose = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard())) onClose();
  };

  return (
    <ModalFrame
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      maxWidth={isWide ? DIALOG_WIDTHS[large ? 'large' : 'regular'] : WIDE_LAYOUT_MIN_WIDTH}
      onRequestClose={() => void requestClose()}
      overlay={<FeedbackOutlet sheetId={sheetId} />}
    >
      <Box style={styles.header}>
        <Box style={styles.titles}>
          <Text headingLevel={2} variant="subheading" numberOfLines={3}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Box>
        <IconButton icon="close" label={t('close')} onPress={requestClose} />
      </Box>
      {/* On a phone, a sheet renders outside the error boundary of its screen. */}
      <ErrorBoundary
        renderFallback={(onRetry) => <ErrorState message={t('error.screen')} onRetry={onRetry} />}
      >
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <Box style={[styles.content, styles.shrinking]}>{children}</Box>
        )}
        {footer && <Box style={styles.footer}>{footer}</Box>}
      </ErrorBoundary>
    </ModalFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, paddingTop: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.md },
  shrinking: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
