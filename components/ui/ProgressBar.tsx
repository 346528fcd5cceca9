import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box, type BoxProps } from "./Box";

export const BAR_HEIGHT = 6;

/** The accessibility props of anything that shows how far along something is. */
export function progressRole(label: string, fraction: number): BoxProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(fraction * 100),
  };
}

/** Without a label the bar only illustrates a figure that is written beside it. */
export function ProgressBar({ fraction, label }: { fraction: number; label?: string }): ReactNode {
  return (
    <Box fill="track" style={styles.bar} {...(label && progressRole(label, fraction))}>
      <Box fill="accent" style={[styles.bar, { width: `${fraction * 100}%` }]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    alignSelf: "stretch",
    overflow: "hidden",
  },
});
