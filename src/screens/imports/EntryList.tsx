import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, PagedRows, Stack, Text, TextField, Touchable } from '../../components';
import { sizes, spacing } from '../../config/tokens';
import type { ClassListEntry } from '../../domain/imports/classList';
import { isImportable } from '../../domain/imports/studentImport';
import { useTranslation } from '../../i18n/useTranslation';
import type { CorrectEntry } from './useClassListDraft';

const NAME_FIELDS = ['firstName', 'lastName'] as const;

interface EntryListProps {
  entries: readonly ClassListEntry[];
  /** The entries that the import adds. Other taken entries are in the class already. */
  newEntries: ReadonlySet<ClassListEntry>;
  onCorrect: CorrectEntry;
}

export function EntryList({ entries, newEntries, onCorrect }: EntryListProps): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <PagedRows
      initialRowCount={60}
      header={
        <Stack direction="row" gap="sm" style={[styles.row, styles.header]}>
          {NAME_FIELDS.map((field) => (
            <Text key={field} variant="label" color="textSecondary" style={styles.column}>
              {t(`columns.${field}`)}
            </Text>
          ))}
        </Stack>
      }
      items={entries}
      renderItem={(entry) => (
        <EntryRow
          key={entry.rowIndex}
          entry={entry}
          isNew={newEntries.has(entry)}
          onCorrect={onCorrect}
        />
      )}
    />
  );
}

interface EntryRowProps {
  entry: ClassListEntry;
  isNew: boolean;
  onCorrect: CorrectEntry;
}

const EntryRow = memo(function EntryRow({ entry, isNew, onCorrect }: EntryRowProps): ReactElement {
  const { t } = useTranslation('imports');
  const { rowIndex, exclusionReason, isDeactivated } = entry;
  const rowNumber = rowIndex + 1;
  const isChecked = exclusionReason === null;
  const remarks = [
    exclusionReason && t('entries.leftOut', { reason: t(`exclusions.${exclusionReason}`) }),
    isImportable(entry) && !isNew && t('entries.existing'),
    isDeactivated && t('entries.deactivated'),
  ].filter(Boolean);

  return (
    <Stack gap="xs" style={styles.row}>
      <Stack direction="row" gap="sm">
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={t('entries.take', { rowNumber })}
          onPress={() => onCorrect(rowIndex, { exclusionReason: isChecked ? 'deselected' : null })}
          style={styles.checkbox}
        >
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked ? 'primary' : 'textSecondary'}
          />
        </Touchable>
        {NAME_FIELDS.map((field) => (
          <TextField
            key={field}
            hideLabel
            label={t(`entries.${field}`, { rowNumber })}
            value={entry[field]}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={(text) => onCorrect(rowIndex, { [field]: text })}
            containerStyle={styles.column}
          />
        ))}
      </Stack>
      {remarks.length > 0 && (
        <Text variant="caption" color="warning" style={styles.remarks}>
          {remarks.join(' · ')}
        </Text>
      )}
    </Stack>
  );
});

const FIELD_INDENT = sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingRight: spacing.md, paddingLeft: spacing.xs },
  header: { marginLeft: FIELD_INDENT },
  column: { flex: 1, minWidth: 0 },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  remarks: { marginLeft: FIELD_INDENT },
});
