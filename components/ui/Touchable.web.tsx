import type { KeyboardEvent, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "@/constants/layout";

import { useArranged } from "./Box";
import type { TouchableProps } from "./Touchable";

/** The page's style sheet shows the press. Pressable would redraw for each hover, focus and release. */
export function Touchable({
  role = "button",
  onPress,
  disabled,
  keepsFocus,
  ...props
}: TouchableProps): ReactNode {
  const { style, ...others } = useArranged(props);

  function press(): void {
    if (!disabled) onPress();
  }

  function pressByKey(event: KeyboardEvent): void {
    // A control keeps the focus for a frame after it is disabled.
    if (disabled) return;
    if (event.key !== "Enter" && event.key !== " ") return;
    // The screen's own shortcuts must not hear the key as well.
    event.stopPropagation();
    // The browser presses a button by itself, but leaves radios and tabs to the app.
    if (role === "button" && !event.repeat) return;
    event.preventDefault();
    if (!event.repeat) press();
  }

  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      dataSet={{ pressable: String(!disabled) }}
      onClick={press}
      onKeyDown={pressByKey}
      onMouseDown={(event) => keepsFocus && event.preventDefault()}
      style={[styles.target, style]}
      {...others}
    />
  );
}

const styles = StyleSheet.create({
  // As with Text, a static element spares the browser a layer.
  target: { position: "static", minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
