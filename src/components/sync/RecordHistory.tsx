import { useState, type ReactElement } from 'react';

import { Button, Notice, Row, RowGroup, Section, Skeleton, Text } from '..';
import type { Absence, Grade, RecordOf } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch } from '../../hooks/useStore';
import { loadHistory } from '../../store/sync/thunks';
import type { HistoryEntry } from '../../sync/syncController';
import { useFormatContext } from './useFormatContext';
import { formatAbsenceState, formatGradeState, type FormatContext } from './valueFormat';

type HistoryTable = 'grades' | 'absences';

interface RecordHistoryProps<T extends HistoryTable> {
  table: T;
  record: Pick<RecordOf<T>, 'id'>;
}

type HistoryState = 'closed' | 'loading' | 'failed' | HistoryEntry<HistoryTable>[];

function formatState(context: FormatContext, record: Grade | Absence | null): string {
  if (!record) return context.t('values.erased');
  if (record.deletedAt) return context.t('values.deleted');
  return 'value' in record
    ? formatGradeState(context, record)
    : formatAbsenceState(context, record);
}

/** A button that expands into each uploaded value of `record`, with the server's time. */
export function RecordHistory<T extends HistoryTable>(props: RecordHistoryProps<T>): ReactElement {
  return <ExpandableHistory key={props.record.id} table={props.table} id={props.record.id} />;
}

function ExpandableHistory({ table, id }: { table: HistoryTable; id: string }): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const dispatch = useAppDispatch();
  const { formatDateTime } = useFormat();
  const [history, setHistory] = useState<HistoryState>('closed');

  async function openHistory(): Promise<void> {
    setHistory('loading');
    const result = await dispatch(loadHistory(table, id)).catch(() => 'failed' as const);
    setHistory((current) => (current === 'closed' ? current : result));
  }

  if (history === 'closed') {
    return (
      <Button
        variant="text"
        compact
        icon="time-outline"
        label={t('history.show')}
        onPress={openHistory}
      />
    );
  }

  return (
    <Section
      testID="record-history"
      title={t('history.title')}
      action={{ label: t('history.hide'), onPress: () => setHistory('closed') }}
    >
      {history === 'loading' && <Skeleton rowCount={2} />}
      {history === 'failed' && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('history.unavailable')}
          action={{ label: t('history.retry'), onPress: openHistory }}
        />
      )}
      {Array.isArray(history) && history.length > 0 && (
        <RowGroup>
          {[...history].reverse().map(({ seq, uploadedAt, record }) => (
            <Row
              key={seq}
              testID="history-entry"
              dense
              title={formatState(context, record)}
              subtitle={formatDateTime(uploadedAt)}
            />
          ))}
        </RowGroup>
      )}
      {Array.isArray(history) && (
        <Text variant="caption" color="textSecondary">
          {t(history.length > 0 ? 'history.footnote' : 'history.empty')}
        </Text>
      )}
    </Section>
  );
}
