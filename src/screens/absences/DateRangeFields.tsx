import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DateField, Stack } from '../../components';
import type { DateRange } from '../../domain/records';
import { useTranslation } from '../../i18n/useTranslation';

interface DateRangeFieldsProps {
  range: DateRange;
  /** May receive a reversed range, which the fields show as an error. */
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation('absences');
  return (
    <Stack direction="row" align="flex-start" wrap>
      <DateField
        label={t('form.from')}
        value={range.from}
        onChange={(from) => onChange({ ...range, from })}
        containerStyle={styles.field}
      />
      <DateField
        label={t('form.to')}
        value={range.to}
        onChange={(to) => onChange({ ...range, to })}
        error={range.to < range.from ? t('errors.endBeforeStart') : null}
        containerStyle={styles.field}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 150 },
});
