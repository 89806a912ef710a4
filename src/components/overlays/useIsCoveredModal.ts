import { useEffect, useState } from 'react';

/** The state setters of the open modals, frontmost last. */
const openModals = new Set<(isCovered: boolean) => void>();

function notifyModals(): void {
  [...openModals].forEach((setIsCovered, index) => setIsCovered(index < openModals.size - 1));
}

/** Whether a modal that opened later lies in front of the calling one. */
export function useIsCoveredModal(): boolean {
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    openModals.add(setIsCovered);
    notifyModals();
    return () => {
      openModals.delete(setIsCovered);
      notifyModals();
    };
  }, []);

  return isCovered;
}
