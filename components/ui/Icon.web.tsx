import type { ReactNode } from "react";

import { ICONS } from "@/constants/icons";
import { usePreferences } from "@/contexts/PreferencesContext";

import type { IconProps } from "./Icon";

/** The browser reads the bundled icon's markup itself, which spares long lists a parse per row. */
export function Icon({ name, size = 24, tone = "accent" }: IconProps): ReactNode {
  const { colours } = usePreferences();
  return (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      // No icon leaves its box, and each clip is more for the browser to paint.
      style={{ color: colours[tone], flexShrink: 0, overflow: "visible" }}
      aria-hidden
      dangerouslySetInnerHTML={{ __html: ICONS[name].body }}
    />
  );
}
