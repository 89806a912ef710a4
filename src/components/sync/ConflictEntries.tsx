import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listLosingValues } from '../../domain/records/conflicts';
import { useStorageAction } from '../../hooks/useStorageAction';
import { Button, Notice, Stack } from '..';
import { spacing } from '../../config/tokens';
import type { RecordOf, Table, TableRecord } from '../../domain/records';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { resolveConflict } from '../../store/sync/thunks';
import { getFieldLabel } from './fieldLabel';
import { useFormatContext } from './useFormatContext';
import { formatFieldValue } from './valueFormat';

interface ConflictEntriesProps<T extends Table> {
  table: T;
  record: RecordOf<T> | null | undefined;
}

/** Shows each value of `record` that lost against another device's as a comment entry. */
export function ConflictEntries<T extends Table>({
  table,
  record,
}: ConflictEntriesProps<T>): ReactElement | null {
  const context = useFormatContext();
  const { t } = context;
  const { formatDateTime } = useFormat();
  const { confirm } = useFeedback();
  const runStorageAction = useStorageAction();

  const conflicts = listLosingValues(record);
  if (conflicts.length === 0) return null;
  const entry = { table, record } as TableRecord;

  async function removeConflict(conflictId: string): Promise<void> {
    const isConfirmed = await confirm({
      destructive: true,
      title: t('conflicts.removeTitle'),
      message: t('conflicts.removeMessage'),
      confirmLabel: t('conflicts.remove'),
    });
    if (isConfirmed) await runStorageAction(resolveConflict(entry, conflictId, 'dismiss'));
  }

  return (
    <Stack gap="sm">
      {conflicts.map(({ id, field, value, editedAt }) => (
        <Notice
          key={id}
          testID="conflict-entry"
          tone="warning"
          icon="chatbox-ellipses-outline"
          title={t('conflicts.comment', { value: formatFieldValue(context, entry, field, value) })}
          message={t('conflicts.commentDetail', {
            field: getFieldLabel(context, field),
            time: formatDateTime(editedAt),
          })}
        >
          <Stack direction="row" gap={0} wrap style={styles.actions}>
            <Button
              variant="text"
              compact
              label={t('conflicts.take')}
              onPress={() =>
                runStorageAction(resolveConflict(entry, id, 'take'), t('conflicts.taken'))
              }
            />
            <Button
              variant="text"
              compact
              label={t('conflicts.remove')}
              onPress={() => removeConflict(id)}
            />
          </Stack>
        </Notice>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Aligns the labels of the text buttons with the text above.
  actions: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
