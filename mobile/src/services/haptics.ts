import * as ExpoHaptics from 'expo-haptics';
import { Vibration } from 'react-native';

export interface Haptics {
  playTick: () => void;
  playPress: () => void;
  playSuccess: () => void;
  /** A full vibration, for a phone in a pocket. iOS plays the other effects only while the app is visible. */
  playAlert: () => void;
}

export function createDeviceHaptics(): Haptics {
  return {
    playTick: () => void ExpoHaptics.selectionAsync(),
    playPress: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
    playSuccess: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
    playAlert: () => Vibration.vibrate(),
  };
}
