import type { ScreenPrivacyPort } from '../../ports/sessionPorts';

/** A page has no control over the browser's tab previews. */
export const screenPrivacy: ScreenPrivacyPort = {
  hideInAppSwitcher: async () => {},
};
