import { useTranslation } from '../../i18n/useTranslation';
import type { IconName, Tone } from '..';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectPendingCount,
  selectSyncSummary,
  type SyncSummary,
} from '../../store/sync/selectors';

interface SyncAppearance {
  tone: Tone;
  icon: IconName;
}

const APPEARANCES: Record<SyncSummary, SyncAppearance> = {
  error: { tone: 'error', icon: 'alert-circle-outline' },
  needsSignIn: { tone: 'warning', icon: 'log-in-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  downloading: { tone: 'primary', icon: 'cloud-download-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
};

export function useSyncSummary(): SyncAppearance & { summary: SyncSummary; label: string } {
  const { t } = useTranslation('sync');
  const summary = useAppSelector(selectSyncSummary);
  const count = useAppSelector(selectPendingCount);
  return { ...APPEARANCES[summary], summary, label: t(`badge.${summary}`, { count }) };
}
