import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";

import { type IconName, ICONS } from "@/constants/icons";
import type { Colour } from "@/constants/palette";
import { usePreferences } from "@/contexts/PreferencesContext";

export type IconProps = { name: IconName; size?: number; tone?: Colour };

export function Icon({ name, size = 24, tone = "accent" }: IconProps): ReactNode {
  const { colours } = usePreferences();
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 24 24">${ICONS[name].body}</svg>`}
      width={size}
      height={size}
      color={colours[tone]}
      aria-hidden
    />
  );
}
