import { Platform } from "react-native";

import { type Feel, haptic } from "@/device/haptics";

const mockPerform = jest.fn();

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: (type: string) => mockPerform(`notification ${type}`),
  selectionAsync: () => mockPerform("selection"),
  performAndroidHapticsAsync: (type: string) => mockPerform(`view ${type}`),
}));

beforeEach(() => {
  mockPerform.mockReset();
});

// On Android anything but a view haptic goes to the vibrator, which a release may not use.
it.each<[Feel, Record<string, string>]>([
  ["correct", { ios: "notification success", android: "view confirm" }],
  ["almost", { ios: "notification warning", android: "view long-press" }],
  ["incorrect", { ios: "notification error", android: "view reject" }],
  ["tap", { ios: "selection", android: "view keyboard-tap" }],
])("gives %s the platform's own feel", (feel, expected) => {
  haptic(feel);

  expect(mockPerform.mock.calls).toEqual([[expected[Platform.OS]]]);
});

it("carries on when the phone rejects a haptic", async () => {
  mockPerform.mockRejectedValueOnce(new Error("Not supported"));
  haptic("correct");
  await new Promise((settled) => setTimeout(settled));
  haptic("tap");

  expect(mockPerform).toHaveBeenCalledTimes(2);
});

it("does not make a browser vibrate", () => {
  const platform = jest.replaceProperty(Platform, "OS", "web");
  haptic("incorrect");
  platform.restore();

  expect(mockPerform).not.toHaveBeenCalled();
});
