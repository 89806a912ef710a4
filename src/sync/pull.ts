import type { Table } from '../domain/records';
import type { RecordCursor, RemoteHead, RemoteRecord } from '../ports/remote';
import type { FirstDownloadProgress, SyncMetadata } from '../storage/syncMetadata';
import { readVerifiedHead } from './checkpoint';
import { mergeDownloads } from './mergeDownloads';
import type { SyncContext } from './syncContext';

export const PULL_PAGE_SIZE = 300;

/** A new device downloads these tables first. */
const TODAY_TABLES: readonly string[] = [
  'classes',
  'schoolYears',
  'bellSchedules',
  'slots',
  'students',
  'lessons',
  'absences',
] satisfies Table[];

/** Merges every server record after the cursor. Returns the `seq` of the head that was reached. */
export async function pullChanges(context: SyncContext): Promise<number> {
  const { store, remote } = context;
  let { head } = await readVerifiedHead(context);

  const { firstDownload } = store.metadata;
  if (firstDownload) {
    await store.updateMetadata({
      firstDownload: head && { ...firstDownload, totalCount: await remote.countRecords() },
    });
  }

  while (head && !hasReachedHead(store.metadata.cursor, head)) {
    const { cursor, firstDownload: progress } = store.metadata;
    const page = await remote.listRecords({
      after: cursor,
      until: head.at,
      tables: progress && !progress.hasTodayTables ? TODAY_TABLES : undefined,
      limit: PULL_PAGE_SIZE,
    });
    // A record that is rewritten during the query drops out of the page. The checkpoint must cover
    // that write before the cursor passes the record, or a restore could hide the record for good.
    const verified = await readVerifiedHead(context);
    if (!verified.wasRestored) {
      await mergeDownloads(context, page, getPositionAfterPage(page, head, progress));
    }
    head = verified.head;
  }
  return head?.seq ?? 0;
}

function hasReachedHead(cursor: RecordCursor | null, head: RemoteHead): boolean {
  return cursor?.updatedAt === head.at && cursor.id === null;
}

function getPositionAfterPage(
  page: readonly RemoteRecord[],
  head: RemoteHead,
  previousProgress: FirstDownloadProgress | null,
): Pick<SyncMetadata, 'cursor' | 'firstDownload'> {
  const progress = previousProgress && addPageToProgress(previousProgress, page);
  const lastOfFullPage = page[PULL_PAGE_SIZE - 1];
  if (lastOfFullPage) {
    const { updatedAt, id } = lastOfFullPage;
    return { cursor: { updatedAt, id }, firstDownload: progress };
  }
  if (progress && !progress.hasTodayTables) {
    return { cursor: null, firstDownload: { ...progress, hasTodayTables: true } };
  }
  return { cursor: { updatedAt: head.at, id: null }, firstDownload: null };
}

function addPageToProgress(
  progress: FirstDownloadProgress,
  page: readonly RemoteRecord[],
): FirstDownloadProgress {
  // The second pass has no table filter, in order to include unknown tables.
  const newRecords = progress.hasTodayTables
    ? page.filter(({ table }) => !TODAY_TABLES.includes(table))
    : page;
  const downloadedCount = progress.downloadedCount + newRecords.length;
  return { ...progress, downloadedCount: Math.min(downloadedCount, progress.totalCount ?? 0) };
}
