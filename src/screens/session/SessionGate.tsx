import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';

import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { getDrafts } from '../../store/drafts';
import {
  finishLocking,
  selectAccount,
  selectSessionPhase,
  selectSignInLink,
  startSession,
  type SessionPhase,
} from '../../store/session';
import { SchoolGate } from '../schools/SchoolGate';
import { StartOverButton } from '../schools/StartOverButton';
import { AccountFooter } from './AccountFooter';
import { AppLock } from './AppLock';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { KeyCheckFailedScreen, StorageFailedScreen } from './FailureScreens';
import { ProgressScreen } from './ProgressScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { SetUpScreen } from './SetUpScreen';
import { SignInScreen } from './SignInScreen';

interface SessionGateProps {
  children: ReactNode;
}

/** Shows `children` only while an account is unlocked, and otherwise the step that leads there. */
export function SessionGate({ children }: SessionGateProps): ReactElement {
  const { t } = useTranslation('session');
  const dispatch = useAppDispatch();
  const { dismissAll, showMessage } = useFeedback();
  const phase = useAppSelector(selectSessionPhase);
  const uid = useAppSelector(selectAccount)?.uid;
  const link = useAppSelector(selectSignInLink);
  const isUnlocked = phase === 'unlocked';

  useEffect(() => dispatch(startSession()), [dispatch]);

  // A snackbar or dialog may show a student's name, and both live outside this component.
  useEffect(() => (isUnlocked ? dismissAll : undefined), [dismissAll, isUnlocked]);

  const announceDrafts = useEffectEvent(() => {
    if (dispatch(getDrafts()).size > 0) showMessage(t('draftsKept'));
  });
  useEffect(() => {
    if (isUnlocked) announceDrafts();
  }, [isUnlocked]);

  // This runs after the unmount cleanups of `children`, which save pending text.
  useEffect(() => {
    if (phase === 'locking') void dispatch(finishLocking());
  }, [dispatch, phase]);

  if (!isUnlocked && link?.status === 'pending')
    return <ProgressScreen message={t('link.signingIn')} />;
  if (!isUnlocked && link?.status === 'needsEmail') return <ConfirmEmailScreen link={link} />;
  return (
    <SchoolGate>
      <PhaseScreen key={uid} phase={phase}>
        {children}
      </PhaseScreen>
    </SchoolGate>
  );
}

function PhaseScreen({
  phase,
  children,
}: SessionGateProps & { phase: SessionPhase }): ReactElement {
  const { t } = useTranslation('session');
  switch (phase) {
    case 'loading':
    case 'locking':
      return <ProgressScreen />;
    case 'storageFailed':
      return <StorageFailedScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'checkingKey':
      return <ProgressScreen message={t('keyCheck.title')} />;
    case 'keyCheckFailed':
      return <KeyCheckFailedScreen />;
    case 'settingUp':
      return <SetUpScreen />;
    case 'enrolling':
      return (
        <RecoveryScreen
          purpose="enrol"
          footer={
            <>
              <AccountFooter />
              <StartOverButton />
            </>
          }
        />
      );
    case 'locked':
    case 'unlocked':
      return <AppLock isLocked={phase === 'locked'}>{children}</AppLock>;
  }
}
