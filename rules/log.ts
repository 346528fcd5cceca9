import type { ActivityKind, Changes, LogEntry, Progress, Table, Totals } from "@/types/progress";

import { dateKey } from "./calendar";
import { deletions, entriesOf, rowsOf } from "./changes";

const ENTRIES_KEPT = 20;
const DAYS_KEPT = 120;
const MONTH_KEY_LENGTH = "2027-01".length;

export function sumTotals(parts: (Totals | undefined)[]): Totals {
  const sum: Totals = { points: 0, answers: {} };
  for (const part of parts) {
    if (!part) continue;
    sum.points += part.points;
    for (const [kind, { correct, total }] of entriesOf(part.answers)) {
      const tally = (sum.answers[kind as ActivityKind] ??= { correct: 0, total: 0 });
      tally.correct += correct;
      tally.total += total;
    }
  }
  return sum;
}

/** Everything ever done, by date or month: the stored totals with the log added in. */
export function allTotals({ log, totals }: Pick<Progress, "log" | "totals">): Table<Totals> {
  const all = { ...totals };
  for (const { kind, points, correct, total, at } of rowsOf(log)) {
    const date = dateKey(at);
    const answers = total > 0 ? { [kind]: { correct, total } } : {};
    all[date] = sumTotals([all[date], { points, answers }]);
  }
  return all;
}

/** A full log first folds into daily totals, and old days into months, so history stays small. */
export function appendToLog(progress: Progress, id: string, entry: LogEntry): Changes {
  const loggedIds = Object.keys(progress.log);
  if (loggedIds.length < ENTRIES_KEPT) return { log: { [id]: entry } };

  const totals = allTotals(progress);
  const dates = Object.keys(totals).filter((key) => key.length > MONTH_KEY_LENGTH);
  const oldDates = dates.sort().slice(0, -DAYS_KEPT);
  for (const date of oldDates) {
    const month = date.slice(0, MONTH_KEY_LENGTH);
    totals[month] = sumTotals([totals[month], totals[date]]);
  }
  const changed = entriesOf(totals).filter(([key, row]) => row !== progress.totals[key]);
  return {
    log: { ...deletions(loggedIds), [id]: entry },
    totals: { ...Object.fromEntries(changed), ...deletions(oldDates) },
  };
}
