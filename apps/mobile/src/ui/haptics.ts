import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function playSelectionHaptic(): void {
  // On Android, selectionAsync runs the vibrator even when touch feedback is turned off.
  void (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
