import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { IconName } from '../../config/icons';
import type { Tone } from '../../config/palettes';
import { fonts, radii, sizes, spacing } from '../../config/tokens';
import { createStyles, useAppTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Box } from '../primitives/Box';
import type { TouchableProps } from '../primitives/props';
import { Touchable } from '../primitives/Touchable';
import { Text } from '../Text';

type ChipRole = 'button' | 'radio' | 'checkbox' | 'tab';

interface ChipProps extends Omit<TouchableProps, 'onPress' | 'children' | 'style'> {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  tone?: Tone;
  role?: ChipRole;
}

const STATE_ATTRIBUTES: Record<ChipRole, string> = {
  button: Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected',
  radio: 'aria-checked',
  checkbox: 'aria-checked',
  tab: 'aria-selected',
};

export function Chip({
  label,
  onPress,
  selected,
  icon,
  tone = 'primary',
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  const { solid, onSolid } = tones[tone];
  const color = selected ? onSolid : colors.text;
  return (
    <Touchable
      {...props}
      {...{ [STATE_ATTRIBUTES[role]]: selected }}
      role={role}
      onPress={() => void onPress()}
      style={[styles.target, props.disabled && styles.disabled]}
    >
      <Box
        style={[
          styles.pill,
          role === 'tab' && styles.tab,
          selected && { backgroundColor: solid, borderColor: solid },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="caption" style={[styles.label, { color }]}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  tab: { borderColor: colors.border },
  label: { flexShrink: 1, fontFamily: fonts.medium },
  disabled: { opacity: 0.45 },
}));
