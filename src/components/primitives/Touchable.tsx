import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '../../hooks/useTheme';
import type { TouchableProps } from './props';

/** A single view with a role and a pressed state: light enough for the cells of a table. */
export function Touchable({
  role = 'button',
  feedback = 'fade',
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useAppTheme();
  if (feedback === 'highlight') {
    return (
      <TouchableRipple
        {...props}
        role={role}
        rippleColor={colors.pressed}
        underlayColor={colors.pressed}
        style={style}
      >
        <>{children}</>
      </TouchableRipple>
    );
  }
  return (
    <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && styles.faded]}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.6 },
});
