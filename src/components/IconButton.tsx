import type { ReactElement } from 'react';

import type { IconName } from '../config/icons';
import { radii, sizes } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { Icon, type IconProps } from './Icon';
import type { TouchableProps } from './primitives/props';
import { Touchable } from './primitives/Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  color?: IconProps['color'];
  tinted?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tinted = false,
  color = tinted ? 'primary' : 'text',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => void onPress()}
      style={[styles.button, tinted && styles.tinted, props.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.tint },
  disabled: { opacity: 0.35 },
}));
