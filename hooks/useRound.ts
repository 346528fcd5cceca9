import { useRef, useState } from "react";

/**
 * State for a round. `advance` returns the new state at once, or nothing if the step left it
 * unchanged, so a tap that lands twice before a redraw can neither save nor pay twice.
 */
export function useRound<State>(
  start: () => State
): [State, (step: (state: State) => State) => State | undefined] {
  const [state, setState] = useState(start);
  const latest = useRef(state);

  function advance(step: (current: State) => State): State | undefined {
    const next = step(latest.current);
    if (next === latest.current) return undefined;
    latest.current = next;
    setState(next);
    return next;
  }

  return [state, advance];
}
