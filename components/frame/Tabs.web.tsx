import { useIsFocused } from "expo-router";
import { Tabs as RouterTabs } from "expo-router/js-tabs";
import { type ReactNode, startTransition, useEffect, useState } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { TABS } from "@/constants/places";
import { useLayout } from "@/contexts/LayoutContext";

import { CAPSULE_CLEARANCE, TabBar } from "./TabBar";

/** How long the first screen has the processor to itself. */
const HEAD_START_MILLISECONDS = 400;

function TabScene({ children }: { children: ReactNode }): ReactNode {
  const { rail } = useLayout();
  const insets = useSafeAreaInsets();
  // Screens keep clear of the floating capsule as they would of a home bar.
  const clear = rail ? insets : { ...insets, bottom: insets.bottom + CAPSULE_CLEARANCE };
  // The navigator only stacks a tab behind the others, where the Tab key would still reach it.
  const contentVisibility = useIsFocused() ? "visible" : "hidden";

  return (
    <div style={{ display: "flex", flex: 1, contain: "strict", contentVisibility }}>
      <SafeAreaInsetsContext value={clear}>{children}</SafeAreaInsetsContext>
    </div>
  );
}

export function Tabs(): ReactNode {
  const { rail } = useLayout();
  const [lazy, setLazy] = useState(true);

  // The other tabs are then drawn in the background, to be ready as a phone's native tabs are.
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLazy(false)), HEAD_START_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <RouterTabs
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ lazy, headerShown: false, tabBarPosition: rail ? "left" : "bottom" }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {TABS.map(({ route }) => (
        <RouterTabs.Screen key={route} name={route} />
      ))}
    </RouterTabs>
  );
}
