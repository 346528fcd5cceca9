import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Runs when the component's screen is left or covered. */
export function useOnBlur(action: () => void): void {
  const navigation = useNavigation();
  const run = useEffectEvent(action);
  useEffect(() => navigation.addListener("blur", () => run()), [navigation]);
}
