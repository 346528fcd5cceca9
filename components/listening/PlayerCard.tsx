import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { SpeedChip } from "@/components/audio/SpeedChip";
import { SpeedPicker } from "@/components/audio/SpeedPicker";
import { Box, Card } from "@/components/ui/Box";
import { IconButton, TextButton } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TOUCH_TARGET } from "@/constants/layout";
import { SKIP_SECONDS } from "@/constants/playback";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { announce } from "@/device/announce";
import type { Player } from "@/hooks/usePlayer";
import type { Timing } from "@/types/content";

import { clockTime } from "./clockTime";
import { Waveform } from "./Waveform";

type Props = { timing: Timing; player: Player };

function PlayPause({ player, size }: { player: Player; size: number }): ReactNode {
  const { audio } = usePreferences().strings;
  const action = player.playing ? "pause" : "play";
  return (
    <IconButton
      icon={action}
      label={audio[action]}
      size={size}
      fill="accent"
      tone="onFill"
      onPress={player.toggle}
    />
  );
}

function Unavailable({ player }: { player: Player }): ReactNode {
  const { strings } = usePreferences();
  const { narrow } = useLayout();
  useEffect(() => announce(strings.audio.unavailable), [strings]);
  return (
    <Box spread wrap>
      <Box row gap={8} style={styles.fault}>
        {!narrow && <Icon name="muted" tone="incorrect" />}
        <Text strong>{strings.audio.unavailable}</Text>
      </Box>
      <TextButton label={strings.retry} onPress={player.toggle} />
    </Box>
  );
}

/** `wayOut` is offered beside Retry when the clip will not play. */
export function PlayerCard({ timing, player, wayOut }: Props & { wayOut?: ReactNode }): ReactNode {
  const { audio } = usePreferences().strings;
  const { short } = useLayout();

  if (player.failed) {
    return (
      <Card gap={4} style={short && styles.tight}>
        <Unavailable player={player} />
        {wayOut}
      </Card>
    );
  }
  return (
    <Card gap={short ? 6 : 10} style={short && styles.tight}>
      <Waveform timing={timing} player={player} height={short ? 32 : 48} />
      <Box spread>
        <Box style={styles.time}>
          <Text size="small">{clockTime(player.second)}</Text>
          <Text size="caption" tone="muted">
            {clockTime(timing.duration)}
          </Text>
        </Box>
        <IconButton
          icon="skipBack"
          label={audio.skipBack}
          onPress={() => player.skip(-SKIP_SECONDS)}
        />
        <PlayPause player={player} size={short ? TOUCH_TARGET : 60} />
        <IconButton
          icon="skipForward"
          label={audio.skipForward}
          onPress={() => player.skip(SKIP_SECONDS)}
        />
        <IconButton icon="replay" label={audio.replay} tone="muted" onPress={player.replay} />
      </Box>
      <SpeedPicker speed={player.speed} onSelect={player.setSpeed} />
    </Card>
  );
}

/** The player in one line, for the action card under a result. */
export function PlayerStrip({ timing, player }: Props): ReactNode {
  const [choosingSpeed, setChoosingSpeed] = useState(false);
  if (player.failed) return <Unavailable player={player} />;
  return (
    <>
      {choosingSpeed && <SpeedPicker speed={player.speed} onSelect={player.setSpeed} />}
      <Box row gap={10}>
        <PlayPause player={player} size={TOUCH_TARGET} />
        <Box grow>
          <Waveform timing={timing} player={player} height={26} />
        </Box>
        <SpeedChip speed={player.speed} open={choosingSpeed} onToggle={setChoosingSpeed} />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  tight: { paddingTop: 4, paddingBottom: 10, paddingHorizontal: 14 },
  fault: { maxWidth: "100%" },
  time: { minWidth: TOUCH_TARGET },
});
