import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/constants/layout";

import { Box, type BoxProps } from "./Box";
import { joinStyles } from "./joinStyles";

/** A round ground for an icon or a figure. A ring makes it a medal. */
export function Disc({
  size,
  ringed,
  children,
  ...props
}: BoxProps & { size: number; ringed?: boolean }): ReactNode {
  return (
    <Box
      centred
      style={[
        joinStyles(styles, "round", { outlined: Boolean(props.outline) }),
        { minWidth: size, minHeight: size },
      ]}
      {...props}
    >
      {ringed && <Box outline="onFill" style={joinStyles(styles, "round", "ring")} />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.pill },
  outlined: { borderWidth: 2 },
  ring: { position: "absolute", inset: 3, borderWidth: 1, opacity: 0.7 },
});
