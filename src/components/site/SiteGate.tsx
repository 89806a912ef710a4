import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { finishLocking, selectSessionPhase } from '../../store/session';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { UpdateBar } from './UpdateBar';

/**
 * Renders `children` only in the tab that holds the lock. Before a takeover or an update reloads
 * the page, it unmounts them, which saves typed text, and waits for the database to close.
 */
export function SiteGate({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation('site');
  const dispatch = useAppDispatch();
  const { tabLock, siteUpdate, persistentStorage } = usePorts();
  const tabStatus = useSyncExternalStore(tabLock.subscribe, tabLock.getStatus);
  const isUnlocked = useAppSelector((state) => selectSessionPhase(state) === 'unlocked');
  const [isUpdating, setIsUpdating] = useState(false);
  const [hasRequestedTakeover, setHasRequestedTakeover] = useState(false);

  useEffect(() => {
    // Firefox shows a prompt, which makes sense only to a user who has data to keep.
    if (isUnlocked) void persistentStorage.request();
  }, [isUnlocked, persistentStorage]);

  useEffect(() => {
    if (tabStatus === 'releasing') void dispatch(finishLocking()).finally(tabLock.release);
    else if (isUpdating) void dispatch(finishLocking()).finally(siteUpdate.install);
  }, [dispatch, isUpdating, siteUpdate, tabLock, tabStatus]);

  const requestTakeover = (): void => {
    setHasRequestedTakeover(true);
    tabLock.requestTakeover();
  };

  if (tabStatus === 'waiting') {
    return (
      <Screen title="Kladde" width="narrow">
        <EmptyState
          icon="browsers-outline"
          title={t('otherTab.title')}
          hint={t(hasRequestedTakeover ? 'otherTab.waitingHint' : 'otherTab.hint')}
          action={{ label: t('otherTab.action'), onPress: requestTakeover }}
        />
      </Screen>
    );
  }
  if (tabStatus === 'unsupported') {
    return (
      <Screen title="Kladde" width="narrow">
        <EmptyState
          icon="warning-outline"
          tone="warning"
          title={t('unsupported.title')}
          hint={t('unsupported.hint')}
        />
      </Screen>
    );
  }
  if (tabStatus !== 'active' || isUpdating) return null;
  return (
    <>
      {children}
      <UpdateBar onInstall={() => setIsUpdating(true)} />
    </>
  );
}
