import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export type Feel = "correct" | "almost" | "incorrect" | "tap";

const IOS = {
  correct: Haptics.NotificationFeedbackType.Success,
  almost: Haptics.NotificationFeedbackType.Warning,
  incorrect: Haptics.NotificationFeedbackType.Error,
};

// View haptics, unlike the vibrator, need no permission.
const ANDROID = {
  correct: Haptics.AndroidHaptics.Confirm,
  almost: Haptics.AndroidHaptics.Long_Press,
  incorrect: Haptics.AndroidHaptics.Reject,
  tap: Haptics.AndroidHaptics.Keyboard_Tap,
};

async function perform(feel: Feel): Promise<void> {
  if (Platform.OS === "android") return Haptics.performAndroidHapticsAsync(ANDROID[feel]);
  if (Platform.OS !== "ios") return;
  return feel === "tap" ? Haptics.selectionAsync() : Haptics.notificationAsync(IOS[feel]);
}

export function haptic(feel: Feel): void {
  // Android before 11 rejects Confirm and Reject. The verdict is on screen regardless.
  perform(feel).catch(() => {});
}
