import { format } from "date-fns/format";
import { formatRelative } from "date-fns/formatRelative";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";

import { usePreferences } from "@/contexts/PreferencesContext";

type Moment = Date | number;

export type Dates = {
  day: (moment: Moment) => string;
  date: (moment: Moment) => string;
  /** "tomorrow at 09:15" within a week, a date beyond it. */
  when: (moment: Moment, now: Date) => string;
};

export function useDates(): Dates {
  const locale = usePreferences().language === "es" ? es : enGB;
  return {
    day: (moment) => format(moment, "d MMM", { locale }),
    date: (moment) => format(moment, "d MMM y", { locale }),
    when: (moment, now) => formatRelative(moment, now, { locale }),
  };
}
