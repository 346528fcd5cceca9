import { createContext, type ReactNode, useState } from "react";

import { Signal } from "@/device/Signal";

import { useProvided } from "./useProvided";

/** A pressed tab shows at once and the router follows a frame later, as with a phone's own tabs. */
class PressedTab {
  private readonly changed = new Signal();
  private route?: string;
  private waitingPresses = 0;

  subscribe = this.changed.subscribe;

  /** `current` says whether the router has this tab in front. */
  isShown = (route: string, current: boolean): boolean =>
    this.route ? this.route === route : current;

  press = (route: string, navigate: () => void): void => {
    this.waitingPresses += 1;
    this.show(route);
    requestAnimationFrame(() =>
      setTimeout(() => {
        navigate();
        this.waitingPresses -= 1;
        // By then React has drawn the router's new state.
        queueMicrotask(() => this.waitingPresses === 0 && this.show(undefined));
      })
    );
  };

  private show(route: string | undefined): void {
    this.route = route;
    this.changed.notify();
  }
}

const PressedTabContext = createContext<PressedTab | undefined>(undefined);

export function PressedTabProvider({ children }: { children: ReactNode }): ReactNode {
  const [pressedTab] = useState(() => new PressedTab());
  return <PressedTabContext value={pressedTab}>{children}</PressedTabContext>;
}

export function usePressedTab(): PressedTab {
  return useProvided(PressedTabContext, "PressedTabProvider");
}
