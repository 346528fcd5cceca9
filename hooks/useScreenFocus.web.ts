import { useFocusEffect } from "expo-router";
import { useRef } from "react";
import type { View } from "react-native";

import type { ScreenFocusProps } from "./useScreenFocus";

const HIDDEN = "[aria-hidden=true]";

/** Hands a screen the keyboard focus when it comes to the front, if that was left behind or lost. */
export function useScreenFocus(): ScreenFocusProps {
  const ref = useRef<View>(null);

  useFocusEffect(() => {
    // The browser would hunt for a cursor that was left on a hidden screen before every frame.
    if (getSelection()?.anchorNode?.parentElement?.closest(HIDDEN)) getSelection()?.empty();
    const focused = document.activeElement;
    if (focused === document.body || focused?.closest(HIDDEN)) ref.current?.focus();
  });

  return { ref, tabIndex: -1 };
}
