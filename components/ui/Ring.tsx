import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { usePreferences } from "@/contexts/PreferencesContext";

import { Box, type BoxProps } from "./Box";

const TRACK = { cx: 50, cy: 50, r: 46, fill: "none", strokeWidth: 6 };

export const RING_LENGTH = 2 * Math.PI * TRACK.r;
/** A Circle with these props is an arc, shortened by its `strokeDashoffset`. */
export const ARC = { ...TRACK, strokeDasharray: RING_LENGTH, strokeLinecap: "round" } as const;

type Props = BoxProps & { size: number; arc: ReactNode };

/** A round track, with an arc that starts at its top and a figure in its middle. */
export function Ring({ size, arc, children, ...props }: Props): ReactNode {
  const { colours } = usePreferences();
  return (
    <Box centred style={{ width: size, height: size }} {...props}>
      <Box style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...TRACK} stroke={colours.track} />
          {arc}
        </Svg>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
