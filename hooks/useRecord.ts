import { randomUUID } from "expo-crypto";

import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { useToaster } from "@/contexts/ToastContext";
import { BADGES } from "@/course/badges";
import { type Activity, settleActivity } from "@/rules/activity";
import { levelOf } from "@/rules/levels";

/** Saves an activity, announces the level and the badges that it brought, and gives its points. */
export function useRecord(): (activity: Activity) => number {
  const store = useStore();
  const toaster = useToaster();
  const { strings, titleOf } = usePreferences();

  return (activity) => {
    const id = randomUUID();
    const before = store.getSnapshot().progress;
    store.update((progress, now) =>
      settleActivity(progress, activity, { id, now, badges: BADGES })
    );
    const after = store.getSnapshot().progress;

    const level = levelOf(after.stats.totalPoints);
    if (level > levelOf(before.stats.totalPoints)) {
      toaster.show({ icon: "stairs", text: strings.levelUp(level) });
    }
    for (const badge of BADGES) {
      if (after.badges[badge.id] === before.badges[badge.id]) continue;
      toaster.show({ icon: badge.emblem, text: strings.badgeEarned(titleOf(badge)) });
    }
    return after.stats.totalPoints - before.stats.totalPoints;
  };
}
