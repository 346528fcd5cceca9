import { Stack } from "expo-router";
import type { ReactNode } from "react";

export const unstable_settings = { anchor: "index" };

export default function LearnLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
