import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Box } from "@/components/ui/Box";
import { Icon } from "@/components/ui/Icon";
import { KeyHint, OPTION_LOOKS, OptionMark, type OptionState } from "@/components/ui/Option";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";

/** Milliseconds there and back for each lane; unequal, so that the targets never line up for long. */
const SWEEPS = [5200, 6400, 4600, 5800];

type Props = { lane: number; text: string; state: OptionState; moving: boolean; onHit: () => void };

/** A word that glides along its rail, as in a fairground gallery. */
export function Target({ lane, text, state, moving, onHit }: Props): ReactNode {
  const { sideways } = useLayout();
  const still = useReducedMotion();
  const cycle = useSharedValue(still ? 0 : lane * 0.37);
  const railWidth = useSharedValue(0);
  const ownWidth = useSharedValue(0);

  useEffect(() => {
    if (still || !moving) return undefined;
    cycle.set(
      withRepeat(withTiming(cycle.get() + 1, { duration: SWEEPS[lane], easing: Easing.linear }), -1)
    );
    return () => cancelAnimation(cycle);
  }, [cycle, lane, moving, still]);

  const gliding = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: (Math.sin(2 * Math.PI * cycle.get()) * (railWidth.get() - ownWidth.get())) / 2,
      },
    ],
  }));

  return (
    <Box
      centred
      onLayout={({ nativeEvent }) => railWidth.set(nativeEvent.layout.width)}
      style={sideways ? styles.halfLane : styles.lane}
    >
      <Box fill="track" style={styles.rail} />
      <Animated.View
        onLayout={({ nativeEvent }) => ownWidth.set(nativeEvent.layout.width)}
        style={[styles.carriage, gliding]}
      >
        <Touchable
          row
          gap={8}
          {...OPTION_LOOKS[state]}
          {...(state === "plain" && { outline: "hairline" })}
          accessibilityLanguage="es"
          keepsFocus
          onPress={onHit}
          style={styles.target}
        >
          {state === "plain" ? <Icon name="target" size={22} /> : <OptionMark state={state} />}
          <Text strong lang="es">
            {text}
          </Text>
          <KeyHint>{lane + 1}</KeyHint>
        </Touchable>
      </Animated.View>
    </Box>
  );
}

const styles = StyleSheet.create({
  lane: { width: "100%" },
  halfLane: { flexGrow: 1, width: "40%" },
  rail: { position: "absolute", left: 0, right: 0, height: 3, borderRadius: 2 },
  carriage: { maxWidth: "100%" },
  target: {
    minHeight: 56,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    paddingLeft: 14,
    paddingRight: 20,
  },
});
