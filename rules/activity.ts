import type { Badge } from "@/types/content";
import type { Changes, Outcome, Progress } from "@/types/progress";

import { newlyEarned } from "./badges";
import { mergeChanges, previewChanges } from "./changes";
import { appendToLog } from "./log";
import { extendStreak } from "./streak";

/** Works out what something the learner did is worth, given their progress at that moment. */
export type Activity = (progress: Progress, now: Date) => Outcome;

type Occasion = { id: string; now: Date; badges: Badge[] };

/** The one path of every activity: its own records, points, streak, log and badges, together. */
export function settleActivity(
  progress: Progress,
  activity: Activity,
  { id, now, badges }: Occasion
): Changes {
  const { changes = {}, correct = 0, total = 0, ...earned } = activity(progress, now);
  const at = now.getTime();
  const totalPoints = progress.stats.totalPoints + earned.points;
  const settled = mergeChanges(
    changes,
    { stats: { ...extendStreak(progress.stats, now), totalPoints } },
    appendToLog(progress, id, { ...earned, correct, total, at })
  );
  const unlocks = newlyEarned(badges, previewChanges(progress, settled)).map((badge) => ({
    badges: { [badge.id]: { unlockedAt: at } },
  }));
  return mergeChanges(settled, ...unlocks);
}
