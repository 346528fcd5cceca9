import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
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
  const { language, strings } = usePreferences();
  const locale = language === "es" ? es : enGB;
  const date = (moment: Moment): string => format(moment, "d MMM y", { locale });
  return {
    day: (moment) => format(moment, "d MMM", { locale }),
    date,
    when: (moment, now) =>
      differenceInCalendarDays(moment, now) < 7
        ? formatRelative(moment, now, { locale })
        : strings.onDate(date(moment)),
  };
}
