import { addDays } from "date-fns/addDays";

import { BADGES } from "@/course/badges";
import { type Activity, settleActivity } from "@/rules/activity";
import { applyChanges, NEW_PROGRESS } from "@/rules/changes";
import type { Changes, Progress } from "@/types/progress";

export const NOON = new Date(2027, 0, 15, 12);

/** Takes activities down the same path as the app, with a clock that the test sets. */
export class Learner {
  progress: Progress;
  now = NOON;
  private activityCount = 0;

  constructor(records: Changes = {}) {
    this.progress = applyChanges(NEW_PROGRESS, records);
  }

  /** Returns the points that the activity earned. */
  does(activity: Activity): number {
    const before = this.progress;
    const occasion = { id: `activity_${this.activityCount++}`, now: this.now, badges: BADGES };
    this.progress = applyChanges(before, settleActivity(before, activity, occasion));
    return this.progress.stats.totalPoints - before.stats.totalPoints;
  }

  waits(days: number): void {
    this.now = addDays(this.now, days);
  }
}
