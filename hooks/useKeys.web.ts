import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { KeyBinding } from "./useKeys";

/** A focused control keeps Enter and Space for itself; they do not reach the document. */
export function useKeys(binding: KeyBinding): void {
  const navigation = useNavigation();

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.repeat || event.metaKey || event.ctrlKey || event.altKey) return;
    const action = navigation.isFocused() && binding(event.key);
    if (!action) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);
}
