import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MILLISECONDS = 300;

/** Catches taps just after it mounts, which were meant for whatever stood there a moment before. */
export function TapShield(): ReactNode {
  const [raised, setRaised] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  // Android drops a view that draws nothing, unless it is told not to.
  return (
    raised && (
      <View
        collapsable={false}
        onMouseDown={(event) => event.preventDefault()}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
