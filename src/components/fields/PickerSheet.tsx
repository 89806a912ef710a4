import { useState, type ReactElement } from 'react';

import { createSearchMatcher } from '../../domain/search';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import type { ChoiceProps, OptionValue } from './options';
import { SearchField } from './SearchField';

interface PickerSheetProps<Value extends OptionValue> extends Omit<ChoiceProps<Value>, 'value'> {
  visible?: boolean;
  title: string;
  value?: Value | null;
  /** Also called when an option is chosen, before `onChange`. */
  onClose: () => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 8;

export function PickerSheet<Value extends OptionValue>({
  options,
  value: selectedValue,
  onChange,
  ...sheet
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = options.filter(({ label, subtitle = '' }) =>
    matchesQuery(`${label} ${subtitle}`),
  );

  const chooseValue = (value: Value): void => {
    setQuery('');
    sheet.onClose();
    onChange(value);
  };

  return (
    <Sheet {...sheet}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary" align="center">
          {t('noMatches')}
        </Text>
      ) : (
        <RowGroup role="radiogroup" aria-label={sheet.title}>
          {matches.map(({ value, label, ...option }) => (
            <Row
              key={String(value)}
              {...option}
              dense
              title={label}
              role="radio"
              aria-checked={value === selectedValue}
              trailing={value === selectedValue && <Icon name="checkmark" color="primary" />}
              onPress={() => chooseValue(value)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
