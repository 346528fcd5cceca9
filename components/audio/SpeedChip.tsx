import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Pill";
import { usePreferences } from "@/contexts/PreferencesContext";

type Props = { speed: number; open: boolean; onToggle: (open: boolean) => void };

/** Shows the speed where there is no room for the picker, and unfolds it. */
export function SpeedChip({ speed, open, onToggle }: Props): ReactNode {
  const { audio } = usePreferences().strings;
  return (
    <Chip
      label={audio.rate(speed)}
      aria-label={`${audio.speed}: ${audio.rate(speed)}`}
      aria-expanded={open}
      fill="page"
      onPress={() => onToggle(!open)}
    />
  );
}
