import { createContext, type ReactNode, startTransition, useOptimistic } from "react";

import { useProvided } from "./useProvided";

type PressedTab = { pressed?: string; press: (route: string, navigate: () => void) => void };

const PressedTabContext = createContext<PressedTab | undefined>(undefined);

function frameDrawn(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** A pressed tab shows at once and the router follows a frame later, as with a phone's own tabs. */
export function PressedTabProvider({ children }: { children: ReactNode }): ReactNode {
  const [pressed, show] = useOptimistic<string | undefined>(undefined);

  function press(route: string, navigate: () => void): void {
    startTransition(async () => {
      show(route);
      await frameDrawn();
      navigate();
    });
  }

  return <PressedTabContext value={{ pressed, press }}>{children}</PressedTabContext>;
}

export function usePressedTab(): PressedTab {
  return useProvided(PressedTabContext, "PressedTabProvider");
}
