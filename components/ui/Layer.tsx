import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { joinStyles } from "./joinStyles";

/** One of several views that share a space. All stay mounted, so bringing one forward is quick. */
export function Layer({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      dataSet={{ layer: shown ? "shown" : "hidden" }}
      style={joinStyles(styles, "layer", { hidden: !shown })}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, zIndex: 1 },
  // The shown layer takes every touch, so the hidden one need not be restyled to refuse them.
  hidden: { opacity: 0, zIndex: 0 },
});
