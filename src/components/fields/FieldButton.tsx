import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../config/icons';
import { spacing } from '../../config/tokens';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../Icon';
import { Touchable } from '../primitives/Touchable';
import { Text } from '../Text';
import { useFieldStyles } from './FieldFrame';

interface FieldButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like a text field, shows a value and opens its picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: FieldButtonProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const text = valueText ?? placeholder ?? t('choose');
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[fieldStyles.box, isInvalid && fieldStyles.invalidBox, styles.button]}
    >
      <Text color={valueText === undefined ? 'textSecondary' : 'text'} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
