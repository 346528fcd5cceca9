import { Tabs as RouterTabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { TABS } from "@/constants/places";
import { useLayout } from "@/hooks/useLayout";

import { CAPSULE_CLEARANCE, TabBar } from "./TabBar";

export function Tabs(): ReactNode {
  const { rail } = useLayout();
  const insets = useSafeAreaInsets();
  // Screens keep clear of the floating capsule as they would of a home bar.
  const clear = rail ? insets : { ...insets, bottom: insets.bottom + CAPSULE_CLEARANCE };

  return (
    <RouterTabs
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? "left" : "bottom" }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={clear}>{children}</SafeAreaInsetsContext>
      )}
    >
      {TABS.map(({ route }) => (
        <RouterTabs.Screen key={route} name={route} />
      ))}
    </RouterTabs>
  );
}
