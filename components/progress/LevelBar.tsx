import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";

import { Box } from "@/components/ui/Box";
import { BAR_HEIGHT, progressRole } from "@/components/ui/ProgressBar";
import { usePreferences } from "@/contexts/PreferencesContext";

export function LevelBar({ fraction }: { fraction: number }): ReactNode {
  const { colours, strings } = usePreferences();
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Box {...progressRole(strings.progress.levelBar, fraction)}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...bar} width="100%" fill={colours.track} />
        <Rect {...bar} width={`${fraction * 100}%`} fill={colours.accent} />
      </Svg>
    </Box>
  );
}
