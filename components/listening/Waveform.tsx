import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { Scrubber } from "@/components/ui/Scrubber";
import { SKIP_SECONDS } from "@/constants/playback";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { Player } from "@/hooks/usePlayer";
import type { Timing } from "@/types/content";

import { clockTime } from "./clockTime";

const BAR_WIDTH = 3;
const BAR_PITCH = 6;

function barsPath(peaks: number[], width: number, height: number): string {
  const count = Math.floor(width / BAR_PITCH);
  return Array.from({ length: count }, (_item, bar) => {
    const length = (peaks[Math.floor((bar / count) * peaks.length)] / 100) * (height - BAR_WIDTH);
    return `M${((bar + 0.5) * width) / count} ${(height - length) / 2}v${Math.max(length, 0.1)}`;
  }).join("");
}

type Props = { timing: Timing; player: Player; height: number };

export function Waveform({ timing: { peaks, duration }, player, height }: Props): ReactNode {
  const { colours, strings } = usePreferences();
  const [width, setWidth] = useState(0);
  const { playhead, second } = player;
  const played = useAnimatedStyle(() => ({ width: (width * playhead.get()) / duration }));
  const path = barsPath(peaks, width, height);

  const bars = (colour: string): ReactNode => (
    <View style={{ width }}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={colour} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
      </Svg>
    </View>
  );

  return (
    <Scrubber
      label={strings.audio.position}
      value={second}
      maximum={Math.floor(duration)}
      valueText={strings.countOf(clockTime(second), clockTime(duration))}
      onScrub={(fraction) => player.seek(fraction * duration)}
      onStep={(direction) => player.skip(direction * SKIP_SECONDS)}
    >
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.layer}>{bars(colours.hairline)}</View>
        <Animated.View style={[styles.layer, played]}>{bars(colours.accent)}</Animated.View>
      </View>
    </Scrubber>
  );
}

const styles = StyleSheet.create({ layer: { position: "absolute", overflow: "hidden" } });
