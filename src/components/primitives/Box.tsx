import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { BoxProps } from './props';

/**
 * A `View` that only lays out and draws. Use `View` itself for a ref, a layout event, a gesture or
 * an absolutely positioned child.
 */
export const Box: ComponentType<BoxProps> = View;
