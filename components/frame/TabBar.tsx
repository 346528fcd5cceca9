import type { BottomTabBarProps } from "expo-router/js-tabs";
import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/layout";
import { TABS } from "@/constants/places";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { usePressedTab } from "@/contexts/PressedTabContext";

import { Wordmark } from "./Wordmark";

export const CAPSULE_CLEARANCE = 72;

/** A capsule would cover a quarter of a phone on its side, which gets a slim strip instead. */
export function useTabBarShape(): "capsule" | "strip" | "rail" {
  const { rail, sideways } = useLayout();
  if (rail) return "rail";
  return sideways ? "strip" : "capsule";
}

type TabProps = {
  index: number;
  routeKey: string;
  current: boolean;
  navigation: BottomTabBarProps["navigation"];
};

function Tab({ index, routeKey, current, navigation }: TabProps): ReactNode {
  const { strings } = usePreferences();
  const { rail, narrow, largeText } = useLayout();
  const shape = useTabBarShape();
  const { route, title, icon, selectedIcon } = TABS[index];
  const { subscribe, isShown, press } = usePressedTab();
  const selected = useSyncExternalStore(subscribe, () => isShown(route, current));
  const tone = selected ? "accent" : "muted";
  const selectedFill = shape === "capsule" ? "page" : "card";

  function open(): void {
    // A stack hears this and returns to its first screen when its own tab is pressed again.
    navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!selected) press(route, () => navigation.navigate(route));
  }

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={strings.tabs[title]}
      row={rail}
      centred={!rail}
      fill={selected ? selectedFill : undefined}
      onPress={open}
      style={styles[`${shape}Tab`]}
    >
      <Icon name={selected ? selectedIcon : icon} tone={tone} size={22} />
      {(rail || !largeText) && (
        <Text
          size={rail ? "body" : "caption"}
          tone={tone}
          strong={selected}
          style={narrow && styles.tightLabel}
        >
          {strings.tabs[title]}
        </Text>
      )}
    </Touchable>
  );
}

/** The web's tab bar: a floating capsule, or a bar down the side where there is width to spare. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const shape = useTabBarShape();
  const tabs = state.routes.map(({ key }, index) => (
    <Tab
      key={key}
      index={index}
      routeKey={key}
      current={state.index === index}
      navigation={navigation}
    />
  ));

  return shape === "capsule" ? (
    <Box role="navigation" style={[styles.dock, { bottom: insets.bottom + GAP }]}>
      <Box role="tablist" row fill="card" outline="hairline" style={styles.capsule}>
        {tabs}
      </Box>
    </Box>
  ) : (
    <Box role="navigation" style={[styles[shape], { marginLeft: insets.left }]}>
      {shape === "rail" && (
        <Box style={styles.wordmark}>
          <Wordmark />
        </Box>
      )}
      <Box role="tablist" gap={4}>
        {tabs}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  rail: { width: 212, paddingLeft: 20, paddingTop: 20, gap: 20 },
  wordmark: { paddingHorizontal: 16 },
  railTab: { gap: GAP, paddingHorizontal: 16, minHeight: 48, borderRadius: RADIUS.pill },
  strip: { justifyContent: "center", paddingLeft: 8 },
  stripTab: { minWidth: 72, minHeight: 56, borderRadius: RADIUS.card },
  dock: {
    position: "absolute",
    left: 10,
    right: 10,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  capsule: { width: "100%", maxWidth: 480, padding: 4, borderWidth: 1, borderRadius: RADIUS.pill },
  capsuleTab: { flexGrow: 1, minHeight: 52, borderRadius: RADIUS.pill },
  tightLabel: { fontSize: 12 },
});
