import { useEffect, useEffectEvent } from "react";

/** How long a new screen has the processor to itself. On a phone it first slides in for 450 ms. */
const REST_MILLISECONDS = process.env.EXPO_OS === "web" ? 400 : 800;

/** Starts work for what the learner may do next, once `ready` has held for a moment. */
export function useAfterRest(work: () => void, ready = true): void {
  const start = useEffectEvent(work);
  useEffect(() => {
    if (!ready) return undefined;
    const timer = setTimeout(() => start(), REST_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [ready]);
}
