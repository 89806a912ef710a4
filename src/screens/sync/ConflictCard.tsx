import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Button, Card, Row, Stack, Text, type Tone } from '../../components';
import { getFieldLabel } from '../../components/sync/fieldLabel';
import { useFormatContext } from '../../components/sync/useFormatContext';
import { formatFieldValue } from '../../components/sync/valueFormat';
import { radii, spacing } from '../../config/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useStorageAction } from '../../hooks/useStorageAction';
import type { RecordsById } from '../../hooks/useStoredRecords';
import { useAppTheme } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { dismissConflictNotices, resolveConflict } from '../../store/sync/thunks';
import type { ConflictNotice } from '../../sync/syncController';
import { describeRecord } from './describeRecord';
import { openRecord } from './openRecord';

interface ConflictCardProps {
  notice: ConflictNotice;
  records: RecordsById;
}

/** Shows both values of one conflict and lets the teacher choose between them. */
export function ConflictCard({ notice, records }: ConflictCardProps): ReactElement | null {
  const context = useFormatContext();
  const { t } = context;
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const runStorageAction = useStorageAction();

  const entry = records.get(notice.record.id);
  const conflict = entry?.record.conflicts?.find(({ id }) => id === notice.conflictId);
  if (!entry || !conflict) return null;

  const { id, field, value, editedAt } = conflict;
  const currentValue: unknown = Reflect.get(entry.record, field);

  return (
    <Card padded={false} testID="conflict-card">
      <Row
        {...describeRecord(context, entry, records)}
        onPress={() => openRecord(navigation, entry)}
      />
      <Stack style={styles.body}>
        <Stack direction="row" align="stretch" gap="sm">
          <ValueBox
            testID="conflict-current-value"
            tone="success"
            label={t('conflicts.current')}
            value={formatFieldValue(context, entry, field, currentValue)}
          />
          <ValueBox
            testID="conflict-other-value"
            tone="warning"
            label={t('conflicts.other')}
            value={formatFieldValue(context, entry, field, value)}
          />
        </Stack>
        <Text variant="caption" color="textSecondary">
          {t('conflicts.detail', {
            field: getFieldLabel(context, field),
            time: formatDateTime(editedAt),
          })}
        </Text>
        <Stack direction="row" gap="sm" wrap>
          <Button
            compact
            label={t('conflicts.keep')}
            onPress={() => runStorageAction(dismissConflictNotices([notice]))}
            style={styles.button}
          />
          <Button
            compact
            variant="secondary"
            label={t('conflicts.take')}
            onPress={() =>
              runStorageAction(resolveConflict(entry, id, 'take'), t('conflicts.taken'))
            }
            style={styles.button}
          />
        </Stack>
      </Stack>
    </Card>
  );
}

interface ValueBoxProps {
  tone: Tone;
  label: string;
  value: string;
  testID: string;
}

function ValueBox({ tone, label, value, testID }: ValueBoxProps): ReactElement {
  const { fill, text } = useAppTheme().tones[tone];
  return (
    <Box style={[styles.valueBox, { backgroundColor: fill }]}>
      <Text variant="label" style={{ color: text }}>
        {label}
      </Text>
      <Text testID={testID} selectable variant="bodyStrong" style={{ color: text }}>
        {value}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingTop: spacing.xs },
  valueBox: { flex: 1, gap: 2, padding: spacing.md, borderRadius: radii.control },
  button: { flexGrow: 1, flexBasis: 180 },
});
