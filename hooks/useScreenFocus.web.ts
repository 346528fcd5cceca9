import { useFocusEffect } from "expo-router";
import { useRef } from "react";
import type { View } from "react-native";

import type { ScreenFocusProps } from "./useScreenFocus";

/** Hands a screen the keyboard focus when it comes to the front, if that was left behind or lost. */
export function useScreenFocus(): ScreenFocusProps {
  const ref = useRef<View>(null);

  useFocusEffect(() => {
    const focused = document.activeElement;
    if (focused === document.body || focused?.closest("[aria-hidden=true]")) ref.current?.focus();
  });

  return { ref, tabIndex: -1 };
}
