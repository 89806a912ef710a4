import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyPort } from '../../ports/sessionPorts';

const MAX_BLUR_INTENSITY = 1;

/** Android blanks the preview only under FLAG_SECURE, which also blocks screenshots. */
async function setSecureFlag(): Promise<void> {
  // A recreated activity has lost the flag, but the library ignores a repeated request.
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}

export const screenPrivacy: ScreenPrivacyPort = {
  hideInAppSwitcher: () =>
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : setSecureFlag(),
};
