import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";

import { TABS } from "@/constants/places";
import { usePreferences } from "@/contexts/PreferencesContext";

export function Tabs(): ReactNode {
  const { colours, strings } = usePreferences();
  return (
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
  );
}
