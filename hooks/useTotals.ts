import { allTotals } from "@/rules/log";
import type { Table, Totals } from "@/types/progress";

import { useProgress } from "./useProgress";

export function useTotals(): Table<Totals> {
  return allTotals({ log: useProgress("log"), totals: useProgress("totals") });
}
