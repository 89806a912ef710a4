import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormTextField, IconButton } from '../../../components';
import { usePorts } from '../../../hooks/usePorts';
import { useTranslation } from '../../../i18n/useTranslation';
import { getPinPolicy } from '../../../storage/keys';

interface PinFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function PinField<Values extends FieldValues>(props: PinFieldProps<Values>): ReactElement {
  const { t } = useTranslation('session');
  const { isNumeric } = getPinPolicy(usePorts().secureStorage);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      {...props}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      inputMode={isNumeric ? 'numeric' : 'text'}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      blurOnSubmit={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'pin.hide' : 'pin.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
