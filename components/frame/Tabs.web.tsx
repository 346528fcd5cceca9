import { useIsFocused } from "expo-router";
import { Tabs as RouterTabs } from "expo-router/js-tabs";
import { type ReactNode, startTransition, useState } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Layer } from "@/components/ui/Layer";
import { TABS } from "@/constants/places";
import { PressedTabProvider, usePressedTab } from "@/contexts/PressedTabContext";
import { useAfterRest } from "@/hooks/useAfterRest";

import { CAPSULE_CLEARANCE, TabBar, useTabBarShape } from "./TabBar";

function TabScene({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const floating = useTabBarShape() === "capsule";
  const { subscribe, isShown } = usePressedTab();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  // Screens keep clear of the floating capsule as they would of a home bar.
  const clear = floating
    ? { ...insets, bottom: insets.bottom + CAPSULE_CLEARANCE }
    : { ...insets, left: 0 };

  return (
    <Layer subscribe={subscribe} isShown={() => isShown(route, focused)}>
      <SafeAreaInsetsContext value={clear}>{children}</SafeAreaInsetsContext>
    </Layer>
  );
}

export function Tabs(): ReactNode {
  const floating = useTabBarShape() === "capsule";
  const [lazy, setLazy] = useState(true);

  // The other tabs are drawn in the background, to be ready as a phone's native tabs are.
  useAfterRest(() => startTransition(() => setLazy(false)));

  return (
    <PressedTabProvider>
      <RouterTabs
        backBehavior="fullHistory"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          lazy,
          headerShown: false,
          sceneStyle: styles.scene,
          tabBarPosition: floating ? "bottom" : "left",
        }}
        screenLayout={({ route, children }) => <TabScene route={route.name}>{children}</TabScene>}
      >
        {TABS.map(({ route }) => (
          <RouterTabs.Screen key={route} name={route} />
        ))}
      </RouterTabs>
    </PressedTabProvider>
  );
}

// A pressed tab shows through the one that the router still has in front.
const styles = StyleSheet.create({ scene: { backgroundColor: "transparent" } });
