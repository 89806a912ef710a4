import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Notice } from '..';
import { useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectConflictNotices } from '../../store/sync/selectors';

/** Announces the conflicts that have not been reviewed on this device. */
export function ConflictNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { navigate } = useAppNavigation();
  const count = useAppSelector(selectConflictNotices).length;
  if (count === 0) return null;
  return (
    <Notice
      testID="conflict-notice"
      tone="warning"
      icon="git-compare-outline"
      title={t('conflicts.resolved', { count })}
      message={t('conflicts.summary')}
      action={{ label: t('conflicts.review'), onPress: () => navigate('Conflicts') }}
    />
  );
}
