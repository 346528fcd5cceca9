import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";

import type { DateKey } from "@/types/progress";

export function dateKey(moment: Date | number): DateKey {
  return formatISO(moment, { representation: "date" });
}

/** Days since 1 January 2024, which picks the Word of the Day and seeds the Daily Quiz. */
export function dayNumber(now: Date): number {
  return differenceInCalendarDays(now, new Date(2024, 0, 1));
}
