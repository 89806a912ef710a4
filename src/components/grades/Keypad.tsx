import { memo, type ReactElement, type ReactNode } from 'react';

import type { IconName } from '../../config/icons';
import { maxFontScales, radii, sizes } from '../../config/tokens';
import { KEYPAD_ROWS } from '../../domain/grading/scales';
import type { GradeScale } from '../../domain/records';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { createStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../Icon';
import { Box } from '../primitives/Box';
import { Touchable } from '../primitives/Touchable';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface KeypadKeyProps {
  label: string;
  /** Shown in place of `label`, which remains the accessible name. */
  icon?: IconName;
  emphasis?: 'low' | 'medium' | 'high';
  onPress: () => void;
}

interface ScaleKeypadProps {
  scale: GradeScale;
  selectedValue?: number;
  onSelect: (value: number) => void;
  /** Takes the place of the last key, which is a gap on every scale. */
  lastKey?: ReactNode;
}

export function KeypadKey({
  label,
  icon,
  emphasis = 'medium',
  onPress,
}: KeypadKeyProps): ReactElement {
  const styles = useStyles();
  const color = emphasis === 'high' ? 'onPrimary' : 'text';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, styles[emphasis]]}>
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <Text
          variant={emphasis === 'low' ? 'caption' : 'subheading'}
          color={color}
          maxFontSizeMultiplier={maxFontScales.fixedFrame}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function KeypadFrame({ rows }: { rows: readonly ReactNode[] }): ReactElement {
  const { t } = useTranslation('grades');
  return (
    <Stack role="group" aria-label={t('entry.keypad')} gap="xs">
      {rows.map((keys, rowIndex) => (
        <Stack key={rowIndex} direction="row" gap="xs">
          {keys}
        </Stack>
      ))}
    </Stack>
  );
}

/** One key per grade of `scale`. */
export const ScaleKeypad = memo(function ScaleKeypad({
  scale,
  selectedValue,
  onSelect,
  lastKey,
}: ScaleKeypadProps): ReactElement {
  const styles = useStyles();
  const { formatGrade } = useGradeFormat();
  const rows = KEYPAD_ROWS[scale];

  const renderKey = (value: number): ReactElement => {
    const emphasis = Number.isInteger(value) ? 'medium' : 'low';
    return (
      <KeypadKey
        label={formatGrade(value, scale)}
        emphasis={value === selectedValue ? 'high' : emphasis}
        onPress={() => onSelect(value)}
      />
    );
  };

  return (
    <KeypadFrame
      rows={rows.map((values, rowIndex) =>
        values.map((value, index) => (
          <Box key={index} style={styles.slot}>
            {value !== null && renderKey(value)}
            {rowIndex === rows.length - 1 && index === values.length - 1 && lastKey}
          </Box>
        )),
      )}
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  slot: { flex: 1, flexDirection: 'row' },
  key: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  low: { backgroundColor: colors.inputFill, borderColor: colors.border },
  medium: { backgroundColor: colors.tint, borderColor: colors.tint },
  high: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
