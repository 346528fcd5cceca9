import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";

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
  accessibilityLanguage,
  ...props
}: TouchableProps): ReactNode {
  const { language } = usePreferences();
  const { style, ...others } = useArranged(props);
  return (
    <Pressable
      role={role}
      // iOS reads a control as one piece, in the control's own language.
      accessibilityLanguage={accessibilityLanguage ?? language}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...others}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
