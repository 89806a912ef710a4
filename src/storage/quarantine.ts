export type QuarantineReason = 'corrupt' | 'newerFormat';

/** A download that could not be read. `table` is unauthenticated and may be any string. */
export interface QuarantinedDownload {
  id: string;
  table: string;
  reason: QuarantineReason;
}
