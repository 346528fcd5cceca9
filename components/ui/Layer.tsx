import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import type { Signal } from "@/device/Signal";

import { joinStyles } from "./joinStyles";

export type LayerProps = {
  subscribe: Signal["subscribe"];
  isShown: () => boolean;
  children: ReactNode;
};

/** One of several views that share a space. All stay mounted, so bringing one forward is quick. */
export function Layer({ subscribe, isShown, children }: LayerProps): ReactNode {
  const shown = useSyncExternalStore(subscribe, isShown);
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={joinStyles(styles, "layer", { hidden: !shown })}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, zIndex: 1 },
  // What lies above takes every touch, so a hidden layer need not be restyled to refuse them.
  hidden: { opacity: 0, zIndex: 0 },
});
