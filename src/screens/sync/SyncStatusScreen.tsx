import type { ReactElement } from 'react';

import { Card, IconTile, Notice, Screen, Stack, Text } from '../../components';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { FirstDownloadProgress } from '../../components/sync/FirstDownloadProgress';
import { useSyncSummary } from '../../components/sync/useSyncSummary';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { selectIsSignInExpired } from '../../store/session';
import { selectSyncStatus } from '../../store/sync/selectors';
import { QuarantineNotice } from './QuarantineNotice';
import { QueueSection } from './QueueSection';
import { RenewSignInCard } from './RenewSignInCard';
import { SyncNowButton } from './SyncNowButton';
import { useSyncExplanation } from './useSyncExplanation';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { label, icon, tone } = useSyncSummary();
  const { reason, lastSync } = useSyncExplanation();
  const { quarantinedCount } = useAppSelector(selectSyncStatus);
  const fileCount = useAppSelector((state) => state.pendingFileCount);
  const isSignInExpired = useAppSelector(selectIsSignInExpired);

  return (
    <Screen title={t('status.title')} testID="sync-status-screen">
      <Card>
        <Stack direction="row" gap="lg">
          <IconTile icon={icon} tone={tone} size={52} />
          <Stack grow gap={0} aria-live="polite">
            <Text variant="subheading">{label}</Text>
            <Text variant="caption" color="textSecondary">
              {lastSync}
            </Text>
          </Stack>
        </Stack>
        {reason !== null && <Text>{reason}</Text>}
        <SyncNowButton />
      </Card>
      {isSignInExpired && <RenewSignInCard />}
      {quarantinedCount > 0 && <QuarantineNotice key={quarantinedCount} count={quarantinedCount} />}
      <ConflictNotice />
      <FirstDownloadProgress />
      <QueueSection />
      {fileCount > 0 && (
        <Notice icon="attach-outline" message={t('queue.files', { count: fileCount })} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('status.schedule')}
      </Text>
    </Screen>
  );
}
