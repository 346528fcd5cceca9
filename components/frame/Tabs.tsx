import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { TABS } from "@/constants/places";
import { usePreferences } from "@/contexts/PreferencesContext";

export function Tabs(): ReactNode {
  const { colours, strings } = usePreferences();
  const insets = useSafeAreaInsets();
  return (
    // Android's tabs keep their screens clear of the bottom edge; on iOS each tab measures its own.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        tintColor={colours.accent}
        backgroundColor={colours.card}
        indicatorColor={colours.accentWash}
        labelVisibilityMode="labeled"
        backBehavior="history"
      >
        {TABS.map(({ route, title, symbol, material }) => (
          // On iOS the tab bar is part of the safe area, which Screen already keeps clear of.
          <NativeTabs.Trigger
            key={route}
            name={route}
            disableAutomaticContentInsets={process.env.EXPO_OS === "ios"}
          >
            <NativeTabs.Trigger.Icon sf={symbol} md={material} />
            <NativeTabs.Trigger.Label>{strings.tabs[title]}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
