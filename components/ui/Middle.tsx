import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GUTTER } from "@/constants/layout";

/** Holds one card in the middle of the window, and scrolls if the window is too small for it. */
export function Middle({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.middle}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 480,
    padding: GUTTER,
  },
});
