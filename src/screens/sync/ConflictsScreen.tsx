import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, Skeleton, Text } from '../../components';
import { useStorageAction } from '../../hooks/useStorageAction';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectConflictNotices } from '../../store/sync/selectors';
import { dismissConflictNotices } from '../../store/sync/thunks';
import { ConflictCard } from './ConflictCard';
import { useReferencedRecords } from './useReferencedRecords';

/** Further conflicts move up as these are reviewed. */
const MAX_CARD_COUNT = 30;

export function ConflictsScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { goBack } = useAppNavigation();
  const runStorageAction = useStorageAction();
  const notices = useAppSelector(selectConflictNotices);
  const records = useReferencedRecords(notices);

  if (notices.length === 0) {
    return (
      <Screen title={t('conflicts.title')}>
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('conflicts.emptyTitle')}
          hint={t('conflicts.emptyHint')}
          action={{ label: t('common:done'), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('conflicts.title')}>
      <Text color="textSecondary">{t('conflicts.summary')}</Text>
      {!records && <Skeleton />}
      {records &&
        notices
          .slice(0, MAX_CARD_COUNT)
          .map((notice) => (
            <ConflictCard
              key={notice.record.id + notice.conflictId}
              notice={notice}
              records={records}
            />
          ))}
      {notices.length > 1 && (
        <Button
          variant="secondary"
          label={t('conflicts.keepAll', { count: notices.length })}
          onPress={() => runStorageAction(dismissConflictNotices(notices))}
        />
      )}
    </Screen>
  );
}
