import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticName = keyof typeof HAPTICS;

// These exist on every Android version, and follow the system's touch feedback setting. `HAPTICS` would use the vibrator.
const ANDROID_HAPTICS: Record<HapticName, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Context_Click,
  error: Haptics.AndroidHaptics.Long_Press,
};

export function playHaptic(name: HapticName): void {
  void (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[name]) : HAPTICS[name]());
}
