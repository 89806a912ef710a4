import { Platform } from 'react-native';

/** For the buttons of an `ArrowKeyGroup`. On Android, a negative `tabIndex` would disable focus. */
export function getTabStopProps(isTabStop: boolean): { tabIndex: -1 } | undefined {
  return Platform.OS === 'web' && !isTabStop ? { tabIndex: -1 } : undefined;
}
