import { createContext, useContext, type ReactNode } from 'react';

/** True while the navigator waits behind the lock screen. */
export const LockContext = createContext(false);

/** Mounts `children` only while the app is unlocked. Whatever reads records belongs inside one. */
export function WhileUnlocked({ children }: { children: ReactNode }): ReactNode {
  return useContext(LockContext) ? null : children;
}
