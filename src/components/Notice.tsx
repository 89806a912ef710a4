import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../config/icons';
import type { Tone } from '../config/palettes';
import { radii, sizes, spacing } from '../config/tokens';
import { useAppTheme } from '../hooks/useTheme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Box } from './primitives/Box';
import { Touchable } from './primitives/Touchable';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export function Notice({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  children,
  testID,
}: NoticeProps): ReactElement {
  const { fill, text: color } = useAppTheme().tones[tone];
  return (
    <Box
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={color} />
      <Box style={styles.content}>
        {Boolean(title) && (
          <Text variant="captionStrong" style={{ color }}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="caption" style={{ color }}>
            {message}
          </Text>
        )}
        {children}
        {action && (
          <Touchable onPress={() => void action.onPress()} style={styles.action}>
            <Text variant="captionStrong" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
