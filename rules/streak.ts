import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { Stats } from "@/types/progress";

import { dateKey } from "./calendar";

function daysAway({ lastActiveDate }: Stats, now: Date): number {
  return lastActiveDate ? differenceInCalendarDays(now, parseISO(lastActiveDate)) : Infinity;
}

export function extendStreak(stats: Stats, now: Date): Stats {
  const away = daysAway(stats, now);
  // One day back is a flight west, not a new date.
  if (away === 0 || away === -1) return stats;
  const currentStreak = away === 1 ? stats.currentStreak + 1 : 1;
  const bestStreak = Math.max(stats.bestStreak, currentStreak);
  return { ...stats, currentStreak, bestStreak, lastActiveDate: dateKey(now) };
}

/** The streak on show lapses once a whole calendar day passes with no activity. */
export function visibleStreak(stats: Stats, now: Date): number {
  return daysAway(stats, now) > 1 ? 0 : stats.currentStreak;
}
