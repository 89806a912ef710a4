import { useState, type ReactElement, type ReactNode } from 'react';

import { createLazyComponent } from '../../components/lazyComponent';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccount, selectSessionPhase, type SessionPhase } from '../../store/session';
import { InvitePrompt } from './InvitePrompt';
import { useDeletedAccountWipe } from './useDeletedAccountWipe';
import { useInviteLinks } from './useInviteLinks';

const AdminHomeScreen = createLazyComponent(() => import('./admin'), 'AdminHomeScreen');

const PHASES_WITHOUT_KEYS: SessionPhase[] = [
  'checkingKey',
  'keyCheckFailed',
  'settingUp',
  'enrolling',
];

/**
 * Wraps all phases of the session. It follows invite links and account deletions, and shows School
 * Admin instead of `children` to an administrator who keeps no class register on this device.
 */
export function SchoolGate({ children }: { children: ReactNode }): ReactElement {
  useInviteLinks();
  useDeletedAccountWipe();
  const account = useAppSelector(selectAccount);
  const phase = useAppSelector(selectSessionPhase);
  const [registerUid, setRegisterUid] = useState<string>();
  if (!account && registerUid) setRegisterUid(undefined);

  const isAdminOnly = account?.role === 'admin' && account.uid !== registerUid;
  if (isAdminOnly && PHASES_WITHOUT_KEYS.includes(phase)) {
    return <AdminHomeScreen key={account.uid} onOpenRegister={() => setRegisterUid(account.uid)} />;
  }
  return (
    <>
      {children}
      {(phase === 'unlocked' || phase === 'enrolling') && <InvitePrompt />}
    </>
  );
}
