import { useNavigation } from "expo-router";
import type { BottomTabNavigationProp } from "expo-router/js-tabs";
import { useSyncExternalStore } from "react";

import { useStore } from "@/contexts/ProgressContext";
import type { Snapshot } from "@/device/ProgressStore";
import { visibleStreak } from "@/rules/streak";
import type { Progress } from "@/types/progress";

type Navigation = BottomTabNavigationProp<Record<string, undefined>>;

/** A covered screen ignores changes and catches up when it returns, so an answer redraws one screen. */
function useWhileFocused<Part>(select: (snapshot: Snapshot) => Part): Part {
  const store = useStore();
  const navigation = useNavigation<Navigation>();

  function subscribe(notify: () => void): () => void {
    const subscriptions = [
      store.subscribe(() => navigation.isFocused() && notify()),
      navigation.addListener("focus", notify),
      // A pressed tab is shown before it has the focus. Learn's screens are one level further down.
      navigation.addListener("tabPress", notify),
      navigation.getParent<Navigation | undefined>()?.addListener("tabPress", notify),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }

  return useSyncExternalStore(subscribe, () => select(store.getSnapshot()));
}

export function useProgress<Name extends keyof Progress>(name: Name): Progress[Name] {
  return useWhileFocused(({ progress }) => progress[name]);
}

export function useWholeProgress(): Progress {
  return useWhileFocused(({ progress }) => progress);
}

export function useNow(): Date {
  return useWhileFocused(({ now }) => now);
}

/** A reading of the time. Its reader is redrawn when the reading changes, not every minute. */
export function useClock<Reading extends string | number>(read: (now: Date) => Reading): Reading {
  return useWhileFocused(({ now }) => read(now));
}

export function useStreak(): number {
  return useWhileFocused(({ progress, now }) => visibleStreak(progress.stats, now));
}
