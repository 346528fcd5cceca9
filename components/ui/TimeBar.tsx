import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Box } from "./Box";
import { BAR_HEIGHT } from "./ProgressBar";

export function TimeBar({ fractionLeft }: { fractionLeft: SharedValue<number> }): ReactNode {
  const left = useAnimatedStyle(() => ({ width: `${fractionLeft.get() * 100}%` }));
  return (
    <Box fill="track" style={styles.bar}>
      <Animated.View style={left}>
        <Box fill="accent" style={styles.bar} />
      </Animated.View>
    </Box>
  );
}

const styles = StyleSheet.create({ bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 } });
