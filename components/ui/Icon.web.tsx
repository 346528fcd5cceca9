import type { ReactNode } from "react";

import { pathOf } from "@/constants/icons";
import { usePreferences } from "@/contexts/PreferencesContext";

import type { IconProps } from "./Icon";

/** The browser's own elements, which keep react-native-svg out of start-up. */
export function Icon({ name, size = 24, tone = "accent" }: IconProps): ReactNode {
  const { colours } = usePreferences();
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} className="icon" aria-hidden>
      <path d={pathOf(name)} fill={colours[tone]} />
    </svg>
  );
}
