import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState, IconButton, PagedRows, Row, Section } from '../../../components';
import { useFormatContext } from '../../../components/sync/useFormatContext';
import { listDeletedEntries, wouldOverlapAbsence } from '../../../domain/deletedRecords';
import type { Partition, TableRecord } from '../../../domain/records';
import { buildCascadingRestore } from '../../../domain/relations';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormat } from '../../../hooks/useFormat';
import { useSave } from '../../../hooks/useSave';
import { useAppDispatch } from '../../../hooks/useStore';
import { useStoredRecords } from '../../../hooks/useStoredRecords';
import { readStoredRecords } from '../../../store/records/thunks';
import { describeRecord } from '../describeRecord';
import { DeletedEntrySheet } from './DeletedEntrySheet';
import { LoadingProgress } from './LoadingProgress';
import { useErase } from './useErase';

/** Lists the deleted records of `partitions`. */
export function DeletedList({ partitions }: { partitions: readonly Partition[] }): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const { formatDateTime } = useFormat();
  const { showError } = useFeedback();
  const dispatch = useAppDispatch();
  const save = useSave();
  const eraseRecords = useErase();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const records = useStoredRecords(partitions);
  const storedRecords = useMemo(() => [...(records?.values() ?? [])], [records]);
  const deletedEntries = useMemo(() => listDeletedEntries(storedRecords), [storedRecords]);
  const entries = deletedEntries.map(({ entry }) => entry);
  const selectedEntry = entries.find(({ record }) => record.id === selectedId);

  async function restoreEntry(entry: TableRecord): Promise<void> {
    if (wouldOverlapAbsence(entry, storedRecords)) return showError(t('deleted.absenceOverlap'));
    setSelectedId(null);
    await save(
      async () => {
        // The records of a deleted class are not among `partitions`.
        const candidates =
          entry.table === 'classes'
            ? await dispatch(readStoredRecords(entry.record.id))
            : storedRecords;
        return buildCascadingRestore(entry, candidates);
      },
      { undoMessage: t('deleted.restored') },
    );
  }

  if (!records) return <LoadingProgress partitions={partitions} />;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="trash-bin-outline"
        title={t('deleted.emptyTitle')}
        hint={t('deleted.emptyHint')}
      />
    );
  }

  const countText = t('deleted.count', { count: entries.length });
  return (
    <Section
      title={countText}
      action={{ label: t('deleted.eraseAll'), onPress: () => eraseRecords(entries, countText) }}
    >
      <PagedRows
        items={deletedEntries}
        initialRowCount={30}
        renderItem={({ entry, deletedAt }) => {
          const { icon, title, subtitle } = describeRecord(context, entry, records);
          const deletionTime = t('deleted.deletedAt', { time: formatDateTime(deletedAt) });
          return (
            <Row
              key={entry.record.id}
              icon={icon}
              tone="neutral"
              title={title}
              subtitle={`${subtitle}\n${deletionTime}`.trim()}
              onPress={() => setSelectedId(entry.record.id)}
              accessory={
                <IconButton
                  icon="arrow-undo-outline"
                  label={t('deleted.restoreNamed', { title })}
                  onPress={() => restoreEntry(entry)}
                />
              }
            />
          );
        }}
      />
      {selectedEntry && (
        <DeletedEntrySheet
          description={describeRecord(context, selectedEntry, records)}
          childCount={buildCascadingRestore(selectedEntry, storedRecords).length - 1}
          onRestore={() => restoreEntry(selectedEntry)}
          onErase={(subject) => eraseRecords([selectedEntry], subject)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}
