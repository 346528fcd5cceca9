import { AccessibilityInfo } from "react-native";

/** Has the screen reader say something that appears without taking the focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
