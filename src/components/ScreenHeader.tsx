import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { useTranslation } from '../i18n/useTranslation';
import { IconButton } from './IconButton';
import { Box } from './primitives/Box';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  action?: ReactNode;
  onBack?: () => unknown;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  action,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The sides share the free space equally, which centres the title, until the action needs more.
  const [actionWidth, setActionWidth] = useState(0);
  const minWidth = Math.max(actionWidth, sizes.touchTarget);
  return (
    <Box style={styles.header}>
      <Box style={styles.side}>
        {leading ??
          (onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />)}
      </Box>
      <Box style={styles.titles}>
        {title !== '' && (
          <Text
            headingLevel={1}
            variant="bodyStrong"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.fixedFrame}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="label"
            color="textSecondary"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.fixedFrame}
          >
            {subtitle}
          </Text>
        )}
      </Box>
      <Box style={[styles.side, styles.trailingSide, { minWidth }]}>
        <View
          style={styles.action}
          onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
        >
          {action}
        </View>
      </Box>
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailingSide: { justifyContent: 'flex-end' },
  action: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1 },
  title: { fontSize: 18 },
}));
