import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

/** Measures time at play, in milliseconds. It never counts ticks, so a busy frame costs nothing. */
export type GameClock = {
  running: boolean;
  elapsed: () => number;
  pause: () => void;
  resume: () => void;
};

type Stopwatch = { banked: number; since?: number };

function reading({ banked, since }: Stopwatch): number {
  return since === undefined ? banked : banked + performance.now() - since;
}

function stopped(watch: Stopwatch): Stopwatch {
  return { banked: reading(watch) };
}

function started(watch: Stopwatch): Stopwatch {
  return { banked: reading(watch), since: performance.now() };
}

/** Starts at once, and pauses by itself when the learner leaves the app or the screen. */
export function useGameClock(): GameClock {
  const navigation = useNavigation();
  const [watch, setWatch] = useState(() => started({ banked: 0 }));

  useEffect(() => {
    const pause = (): void => setWatch(stopped(watch));
    const away = AppState.addEventListener("change", (state) => state !== "active" && pause());
    const leaveBlur = navigation.addListener("blur", pause);
    return () => {
      away.remove();
      leaveBlur();
    };
  }, [navigation, watch]);

  return {
    running: watch.since !== undefined,
    elapsed: () => reading(watch),
    pause: () => setWatch(stopped(watch)),
    resume: () => setWatch(started(watch)),
  };
}

/** Calls back when the clock reaches `at`. */
export function useAlarm(clock: GameClock, at: number | undefined, callback: () => void): void {
  const ring = useEffectEvent(callback);
  useEffect(() => {
    if (!clock.running || at === undefined) return undefined;
    const timer = setTimeout(() => ring(), Math.ceil(at - clock.elapsed()));
    return () => clearTimeout(timer);
  }, [clock, at]);
}

/** Whole seconds played since `start`. */
export function useSeconds(clock: GameClock, start: number): number {
  const [seconds, setSeconds] = useState(0);
  useAlarm(clock, start + (seconds + 1) * 1000, () =>
    setSeconds(Math.max(seconds + 1, Math.floor((clock.elapsed() - start) / 1000)))
  );
  return seconds;
}
