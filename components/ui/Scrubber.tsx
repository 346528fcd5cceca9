import { clamp } from "es-toolkit/math/clamp";
import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "@/constants/layout";

const STEPS: Partial<Record<string, 1 | -1>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ENDS: Partial<Record<string, number>> = { Home: 0, End: 1 };

type Props = {
  label: string;
  value: number;
  maximum: number;
  valueText: string;
  /** How far along the finger is, from 0 to 1. */
  onScrub: (fraction: number) => void;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
};

/** Makes a drawing into a slider: by tap, drag, arrow keys or a screen reader's swipe. */
export function Scrubber({
  label,
  value,
  maximum,
  valueText,
  onScrub,
  onStep,
  children,
}: Props): ReactNode {
  const width = useRef(1);
  const left = useRef(0);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    onScrub(clamp((nativeEvent.pageX - left.current) / width.current, 0, 1));
  }

  function adjust(name: string): boolean {
    if (STEPS[name]) onStep(STEPS[name]);
    if (ENDS[name] !== undefined) onScrub(ENDS[name]);
    return name in STEPS || name in ENDS;
  }

  return (
    <View
      accessible
      // iOS does not read role="slider" as adjustable; the web reads this as a slider.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => adjust(nativeEvent.actionName)}
      onKeyDown={(event) => adjust(event.key) && event.preventDefault()}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        // Android's locationX jumps once a finger leaves the view, so it is read only here.
        left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      style={styles.track}
    >
      <View style={styles.drawing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    cursor: "pointer",
    userSelect: "none",
  },
  drawing: { pointerEvents: "none" },
});
