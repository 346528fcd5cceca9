import type { ReactNode } from "react";

import { Segments } from "@/components/ui/Segments";
import { SPEEDS } from "@/constants/playback";
import { usePreferences } from "@/contexts/PreferencesContext";

type Props = { speed: number; onSelect: (speed: number) => void; label?: string };

export function SpeedPicker({ speed, onSelect, label }: Props): ReactNode {
  const { audio } = usePreferences().strings;
  return (
    <Segments
      label={label ?? audio.speed}
      values={SPEEDS}
      selected={speed}
      nameOf={audio.rate}
      onSelect={onSelect}
    />
  );
}
