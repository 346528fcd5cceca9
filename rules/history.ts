import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { subDays } from "date-fns/subDays";

import type { ActivityKind, Table, Totals } from "@/types/progress";

import { dateKey } from "./calendar";
import { sumTotals } from "./log";

const CHART_DAYS = 30;
const WEEK = 7;
const WEEKS_COMPARED = 4;

function lastDays(count: number, now: Date): Date[] {
  return eachDayOfInterval({ start: subDays(now, count - 1), end: now });
}

export type DayPoints = { date: Date; points: number };

export function pointsPerDay(totals: Table<Totals>, now: Date): DayPoints[] {
  return lastDays(CHART_DAYS, now).map((date) => ({
    date,
    points: totals[dateKey(date)]?.points ?? 0,
  }));
}

/** Whole percentages; a period without answers has none. */
export type Trend = { thisWeek?: number; before?: number };

/** The last seven days against the four weeks before them. */
export function accuracyTrend(totals: Table<Totals>, kind: ActivityKind, now: Date): Trend {
  const accuracy = (dates: Date[]): number | undefined => {
    const tally = sumTotals(dates.map((date) => totals[dateKey(date)])).answers[kind];
    return tally && Math.round((100 * tally.correct) / tally.total);
  };
  const dates = lastDays(WEEK * (WEEKS_COMPARED + 1), now);
  return { thisWeek: accuracy(dates.slice(-WEEK)), before: accuracy(dates.slice(0, -WEEK)) };
}
