import { useState, type ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useStore';
import { selectPendingInvite, type PendingInvite } from '../../store/schools/slice';
import { InviteSheet } from './InviteSheet';

/** Asks the signed-in teacher to answer a pending invite. A closed one stays in Settings. */
export function InvitePrompt(): ReactElement | null {
  const invite = useAppSelector(selectPendingInvite);
  const [closedInvite, setClosedInvite] = useState<PendingInvite>();
  if (!invite || invite === closedInvite) return null;
  return <InviteSheet token={invite.token} onClose={() => setClosedInvite(invite)} />;
}
