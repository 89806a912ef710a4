import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes the browser ask before the page is closed or reloaded while `hasUnsavedInput`. */
export function useUnloadWarning(hasUnsavedInput: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedInput) return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedInput]);
}
