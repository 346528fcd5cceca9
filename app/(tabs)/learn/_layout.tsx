import { Stack } from "expo-router";
import type { ReactNode } from "react";

export const unstable_settings = { anchor: "index" };

export default function LearnLayout(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      // Opening a page with its anchor leaves the router's own parameter in the address.
      screenListeners={({ navigation, route }) => ({
        focus: () =>
          route.params && "initial" in route.params && navigation.setParams({ initial: undefined }),
      })}
    />
  );
}
