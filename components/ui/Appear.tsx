import { type ReactNode, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { FADE_MILLISECONDS } from "@/constants/layout";

export type AppearProps = ViewProps & {
  spring?: boolean;
  /** Holds the animation at its start, for content that is not shown yet. */
  waiting?: boolean;
};

/** Fades in, or springs in for a result. Reanimated skips both when motion is reduced. */
export function Appear({ spring, waiting, style, ...props }: AppearProps): ReactNode {
  const shown = useSharedValue(0);

  useEffect(() => {
    if (waiting) return;
    shown.set(
      spring
        ? withSpring(1, { duration: 450, dampingRatio: 0.6 })
        : withTiming(1, { duration: FADE_MILLISECONDS })
    );
  }, [shown, spring, waiting]);

  const motion = useAnimatedStyle(() =>
    spring
      ? { transform: [{ scale: 0.92 + 0.08 * shown.get() }] }
      : { opacity: 0.3 + 0.7 * shown.get() }
  );
  return <Animated.View style={[style, motion]} {...props} />;
}
