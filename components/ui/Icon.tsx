import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import { type IconName, pathOf } from "@/constants/icons";
import type { Colour } from "@/constants/palette";
import { usePreferences } from "@/contexts/PreferencesContext";

export type IconProps = { name: IconName; size?: number; tone?: Colour };

export function Icon({ name, size = 24, tone = "accent" }: IconProps): ReactNode {
  const { colours } = usePreferences();
  return (
    <Svg viewBox="0 0 24 24" width={size} height={size} aria-hidden>
      <Path d={pathOf(name)} fill={colours[tone]} />
    </Svg>
  );
}
