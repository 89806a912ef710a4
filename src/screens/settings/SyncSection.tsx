import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '../../components';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { useSyncSummary } from '../../components/sync/useSyncSummary';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SyncNowButton } from '../sync/SyncNowButton';
import { useSyncExplanation } from '../sync/useSyncExplanation';

export function SyncSection(): ReactElement {
  const { t } = useTranslation('sync');
  const { navigate } = useAppNavigation();
  const { label, icon, tone } = useSyncSummary();
  const { reason, lastSync } = useSyncExplanation();

  return (
    <Section title={t('status.title')}>
      <ConflictNotice />
      <RowGroup>
        <Row
          testID="settings-sync-status"
          icon={icon}
          tone={tone}
          title={label}
          subtitle={reason ?? lastSync}
          onPress={() => navigate('SyncStatus')}
        />
      </RowGroup>
      <SyncNowButton />
    </Section>
  );
}
