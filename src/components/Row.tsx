import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import type { IconName } from '../config/icons';
import type { Tone } from '../config/palettes';
import { fonts, sizes, spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Box } from './primitives/Box';
import type { ElementProps } from './primitives/props';
import { Touchable } from './primitives/Touchable';
import { Text } from './Text';

export interface RowProps extends Omit<ElementProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  avatarName?: string;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. It is part of the pressable area, so it must not be a control. */
  trailing?: ReactNode;
  /** A control beside the pressable area. */
  accessory?: ReactNode;
  onPress?: () => unknown;
  onLongPress?: () => void;
  dense?: boolean;
  selected?: boolean;
  disabled?: boolean;
}

// ARIA does not allow aria-selected on a button.
const selectedProps = Platform.OS === 'web' ? { 'aria-current': true } : { 'aria-selected': true };

export function Row({
  title,
  subtitle,
  icon,
  tone,
  avatarName,
  leading,
  value,
  trailing,
  accessory,
  onPress,
  onLongPress,
  dense = false,
  selected = false,
  disabled = false,
  ...props
}: RowProps): ReactElement {
  const styles = useStyles();
  const leadingSize = dense ? 32 : 38;
  const hasChevron = onPress !== undefined && trailing === undefined && !accessory;
  const style = [
    styles.row,
    dense && styles.dense,
    selected && styles.selected,
    disabled && styles.disabled,
    Boolean(accessory) && styles.besideAccessory,
  ];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} size={leadingSize} />}
      {avatarName !== undefined && <Avatar name={avatarName} size={leadingSize} />}
      <Box style={styles.texts}>
        <Text style={styles.title}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Box>
      {Boolean(value) && (
        <Text variant="captionStrong" color="textSecondary" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  const row = onPress ? (
    <Touchable
      {...props}
      {...(selected && selectedProps)}
      disabled={disabled}
      feedback="highlight"
      onPress={() => void onPress()}
      onLongPress={onLongPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <Box testID={props.testID} style={style}>
      {content}
    </Box>
  );
  if (!accessory) return row;
  return (
    <Box style={[styles.withAccessory, selected && styles.selected]}>
      {row}
      {accessory}
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    outlineOffset: -3,
  },
  dense: { minHeight: sizes.denseRow, paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.tint },
  disabled: { opacity: 0.5 },
  withAccessory: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  besideAccessory: { flex: 1, paddingRight: spacing.xs },
  texts: { flex: 1 },
  title: { fontFamily: fonts.medium, lineHeight: 22 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
