import { useEffect, useState, type ReactElement } from 'react';

import { Row, RowGroup, Section, Skeleton, Text } from '../../components';
import { useFormatContext } from '../../components/sync/useFormatContext';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RecordsById } from '../../hooks/useStoredRecords';
import type { SyncQueueItem } from '../../storage/syncQueue';
import { selectSyncStatus } from '../../store/sync/selectors';
import { listQueueItems } from '../../store/sync/thunks';
import { describeRecord, TABLE_ICONS } from './describeRecord';
import { useReferencedRecords } from './useReferencedRecords';

const MAX_ROW_COUNT = 20;

/** Lists the changes that wait for upload, those that failed most often first. */
export function QueueSection(): ReactElement | null {
  const { t } = useFormatContext();
  const dispatch = useAppDispatch();
  const { pendingCount, isRunning } = useAppSelector(selectSyncStatus);
  const [items, setItems] = useState<SyncQueueItem[]>([]);
  const records = useReferencedRecords(items);

  // The attempts and errors of the items change with each cycle.
  useEffect(() => {
    dispatch(listQueueItems()).then(
      (queue) => setItems(queue.sort((a, b) => b.attempts - a.attempts).slice(0, MAX_ROW_COUNT)),
      () => setItems([]),
    );
  }, [dispatch, pendingCount, isRunning]);

  if (pendingCount === 0) return null;
  return (
    <Section title={t('queue.title')} testID="sync-queue">
      {records && items.length > 0 ? (
        <RowGroup>
          {items.map((item) => (
            <QueueRow key={item.record.id} item={item} records={records} />
          ))}
        </RowGroup>
      ) : (
        <Skeleton rowCount={2} />
      )}
      {pendingCount > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary">
          {t('queue.more', { count: pendingCount - MAX_ROW_COUNT })}
        </Text>
      )}
    </Section>
  );
}

function QueueRow({ item, records }: { item: SyncQueueItem; records: RecordsById }): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const { formatDate } = useFormat();
  const { table, id } = item.record;
  const entry = records.get(id);
  const { icon, title, subtitle } = entry
    ? describeRecord(context, entry, records)
    : { icon: TABLE_ICONS[table], title: t(`tables.${table}`), subtitle: t('values.erased') };

  const failure =
    item.lastError &&
    item.retryAtMs !== null &&
    t('queue.failure', {
      cause: t(`queue.causes.${item.lastError}`),
      count: item.attempts,
      time: formatDate(new Date(item.retryAtMs).toISOString(), 'time'),
    });

  return (
    <Row
      icon={icon}
      tone={failure ? 'error' : 'primary'}
      title={title}
      subtitle={[subtitle, failure].filter(Boolean).join('\n')}
      value={entry?.record.deletedAt ? t('values.deleted') : undefined}
    />
  );
}
