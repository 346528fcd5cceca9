import type { ReactNode, Ref } from "react";
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { GAP, GUTTER, RADIUS } from "@/constants/layout";
import type { Colour } from "@/constants/palette";
import { usePreferences } from "@/contexts/PreferencesContext";

import { joinStyles } from "./joinStyles";
import { gapOf, paintsOf } from "./sheetStyles";

export type Arrangement = {
  /** Children side by side, centred on each other. */
  row?: boolean;
  /** A row whose ends are pushed apart. */
  spread?: boolean;
  wrap?: boolean;
  centred?: boolean;
  grow?: boolean;
  gap?: number;
  fill?: Colour;
  outline?: Colour;
  style?: StyleProp<ViewStyle>;
};

/** Turns the arrangement props into a style, and passes the others through. */
export function useArranged<Props extends Arrangement>({
  row,
  spread,
  wrap,
  centred,
  grow,
  gap,
  fill,
  outline,
  style,
  ...props
}: Props): Omit<Props, keyof Arrangement> & { style: StyleProp<ViewStyle> } {
  const { fills, outlines } = paintsOf(usePreferences().colours);
  return {
    ...props,
    style: [
      joinStyles(styles, { row: row || spread || wrap, spread, wrap, centred, grow }),
      gap !== undefined && gapOf(gap),
      fill && fills[fill],
      style,
      outline && outlines[outline],
    ],
  };
}

export type BoxProps = ViewProps & Arrangement & { ref?: Ref<View> };

export function Box(props: BoxProps): ReactNode {
  return <View {...useArranged(props)} />;
}

export function Card({ style, ...props }: BoxProps): ReactNode {
  return <Box fill="card" gap={GAP} style={[styles.card, style]} {...props} />;
}

export function Hairline(): ReactNode {
  return <Box fill="hairline" style={styles.hairline} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between", columnGap: 6 },
  wrap: { flexWrap: "wrap", alignContent: "center" },
  centred: { alignItems: "center", justifyContent: "center" },
  grow: { flex: 1 },
  card: { borderRadius: RADIUS.card, padding: GUTTER },
  hairline: { height: StyleSheet.hairlineWidth, alignSelf: "stretch" },
});
