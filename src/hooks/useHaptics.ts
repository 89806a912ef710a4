import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

interface Haptics {
  confirmMark: () => void;
  rejectInput: () => void;
}

function playHaptic(play: () => Promise<void>): void {
  // A device without a vibration motor rejects, which must not fail the user's action.
  if (Platform.OS !== 'web') play().catch(() => undefined);
}

const haptics: Haptics = {
  confirmMark: () =>
    playHaptic(() => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light)),
  rejectInput: () =>
    playHaptic(() => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error)),
};

export function useHaptics(): Haptics {
  return haptics;
}
