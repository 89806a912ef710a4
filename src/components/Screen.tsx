import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentWidths, spacing } from '../config/tokens';
import { useScreenPlacement } from '../hooks/useScreenContext';
import { createStyles } from '../hooks/useTheme';
import { BottomBar } from './overlays/BottomBar';
import { Box } from './primitives/Box';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps>, ScreenBodyProps {
  /** Fixed between the header and the content. */
  toolbar?: ReactNode;
  /** Fixed below the content, above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

/** The frame of every screen. Without `title` it has no header. */
export function Screen({
  title,
  subtitle,
  leading,
  action,
  onBack,
  toolbar,
  footer,
  testID,
  ...body
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { goBack, hasTabBar } = useScreenPlacement();
  const columnStyle = [styles.column, { maxWidth: contentWidths[body.width ?? 'readable'] }];
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Box testID={testID} style={[styles.screen, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeAreaPadding]}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            leading={leading}
            action={action}
            onBack={onBack ?? goBack}
          />
        )}
        {toolbar && <Box style={columnStyle}>{toolbar}</Box>}
        <ScreenBody {...body} />
        {footer && (
          <BottomBar style={styles.footer}>
            <Box style={[columnStyle, styles.footerContent]}>{footer}</Box>
          </BottomBar>
        )}
      </KeyboardAvoidingView>
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
