import { formatISO } from "date-fns/formatISO";

import type { DateKey } from "@/types/progress";

export function dateKey(moment: Date | number): DateKey {
  return formatISO(moment, { representation: "date" });
}
