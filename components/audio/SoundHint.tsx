import type { ReactNode } from "react";

import { Text } from "@/components/ui/Text";
import { useChannel } from "@/contexts/AudioContext";
import { usePreferences } from "@/contexts/PreferencesContext";

/** Stands in for the muted-device toast where the platform cannot tell. */
export function SoundHint(): ReactNode {
  const { strings } = usePreferences();
  return (
    !useChannel().speaker.isMuted && (
      <Text size="caption" tone="muted" centred>
        {strings.audio.noSound}
      </Text>
    )
  );
}
