import { useNavigation } from "expo-router";
import { useSyncExternalStore } from "react";

import { useStore } from "@/contexts/ProgressContext";
import type { Snapshot } from "@/device/ProgressStore";
import type { Progress } from "@/types/progress";

/** A covered screen ignores changes and catches up when it returns, so an answer redraws one screen. */
function useWhileFocused<Part>(select: (snapshot: Snapshot) => Part): Part {
  const store = useStore();
  const navigation = useNavigation();

  function subscribe(notify: () => void): () => void {
    const leaveStore = store.subscribe(() => navigation.isFocused() && notify());
    const leaveFocus = navigation.addListener("focus", notify);
    return () => {
      leaveStore();
      leaveFocus();
    };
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
