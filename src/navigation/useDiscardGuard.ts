import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { useUnloadWarning } from '../hooks/useUnloadWarning';

/**
 * Asks before the screen is left while `isDirty`.
 * Returns a function that disables the guard, to be called after saving and before navigating.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabled = useRef(false);

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
