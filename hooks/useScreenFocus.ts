import type { Ref } from "react";
import type { View } from "react-native";

export type ScreenFocusProps = { ref?: Ref<View>; tabIndex?: -1 };

/** A phone moves its screen reader to a new screen by itself. */
export function useScreenFocus(): ScreenFocusProps {
  return {};
}
