import type { ReactElement } from 'react';

import { radii } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Box } from './primitives/Box';
import { Row, type RowProps } from './Row';

interface ToggleRowProps extends Omit<RowProps, 'value' | 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so its indicator is a picture and not a nested control. */
export function SwitchRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Box style={[styles.track, value && styles.checkedTrack]}>
          <Box style={styles.thumb} />
        </Box>
      }
    />
  );
}

export function CheckboxRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  return (
    <Row
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          color={value ? 'primary' : 'textSecondary'}
          size={24}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
