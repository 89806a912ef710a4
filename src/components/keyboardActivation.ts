import { Platform, type Role } from 'react-native';

interface KeyEvent {
  key: string;
  repeat: boolean;
  currentTarget: { click: () => void };
  target: unknown;
  preventDefault: () => void;
}

const spaceKeyProps = {
  onKeyDown: (event: KeyEvent): void => {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** react-native-web activates only buttons on Space. ARIA requires it of toggles and tabs too. */
export function getSpaceKeyProps(role: Role): object | undefined {
  return Platform.OS === 'web' && role !== 'button' && role !== 'link' ? spaceKeyProps : undefined;
}

/** For the buttons of an `ArrowKeyGroup`. On Android, a negative `tabIndex` would disable focus. */
export function getTabStopProps(isTabStop: boolean): { tabIndex: -1 } | undefined {
  return Platform.OS === 'web' && !isTabStop ? { tabIndex: -1 } : undefined;
}
