import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playTick: () => void;
  playPress: () => void;
  playSuccess: () => void;
}

export function createDeviceHaptics(): Haptics {
  return {
    playTick: () => void ExpoHaptics.selectionAsync(),
    playPress: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
    playSuccess: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  };
}
