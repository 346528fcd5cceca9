import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { type GameClock, useSeconds } from "./useGameClock";

export type Countdown = { secondsLeft: number; fractionLeft: SharedValue<number> };

/** The fraction glides on the UI thread; with reduced motion it steps once a second. */
export function useCountdown(clock: GameClock, start: number, length: number): Countdown {
  const seconds = useSeconds(clock, start);
  const still = useReducedMotion();
  const fractionLeft = useSharedValue(1);

  useEffect(() => {
    if (!clock.running) return undefined;
    const left = Math.max(0, still ? length - seconds * 1000 : start + length - clock.elapsed());
    fractionLeft.set(left / length);
    if (!still) fractionLeft.set(withTiming(0, { duration: left, easing: Easing.linear }));
    return () => cancelAnimation(fractionLeft);
  }, [clock, start, length, seconds, still, fractionLeft]);

  return { secondsLeft: Math.max(0, Math.ceil(length / 1000) - seconds), fractionLeft };
}
