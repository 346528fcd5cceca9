import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/constants/layout";

import { type BoxProps, useArranged } from "./Box";

export type TouchableProps = BoxProps & {
  onPress: () => void;
  disabled?: boolean;
  /** A click leaves the focus where it was, so that typing and Enter carry on. */
  keepsFocus?: boolean;
};

/** A Box that can be pressed: large enough for a thumb, and visibly down while it is. */
export function Touchable({
  role = "button",
  onPress,
  keepsFocus,
  ...props
}: TouchableProps): ReactNode {
  const { style, ...others } = useArranged(props);
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onMouseDown={(event) => keepsFocus && event.preventDefault()}
      // The browser presses buttons with Space, but leaves radios and tabs to the app.
      onKeyDown={(event) => {
        if (role === "button" || event.key !== " " || props.disabled) return;
        event.preventDefault();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...others}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
