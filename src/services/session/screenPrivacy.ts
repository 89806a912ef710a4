import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyPort } from '../../ports/sessionPorts';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacyPort = {
  // Android blanks the preview only under FLAG_SECURE, which also blocks screenshots.
  hideInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
};
