import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../config/icons';
import type { Tone } from '../config/palettes';
import { maxFontScales, radii, spacing } from '../config/tokens';
import { useAppTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Box } from './primitives/Box';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxFontScale?: number;
  testID?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  maxFontScale = maxFontScales.body,
  testID,
}: BadgeProps): ReactElement {
  const { fill, text } = useAppTheme().tones[tone];
  return (
    <Box style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text
        testID={testID}
        variant="label"
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
