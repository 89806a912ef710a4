import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import type { IconName } from '../config/icons';
import { layerStyles } from './layerStyles';
import { useColorStyles, type TextColor } from './Text';

export interface IconProps {
  name: IconName;
  size?: number;
  /** The name of a text colour, or a colour value from the theme. */
  color?: TextColor | (string & {});
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const namedColors: Record<string, { color: string }> = useColorStyles();
  return (
    <Ionicons
      aria-hidden
      style={layerStyles.unlayered}
      name={name}
      size={size}
      color={namedColors[color]?.color ?? color}
    />
  );
});
