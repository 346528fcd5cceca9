import { type ReactNode, useSyncExternalStore } from "react";

export type LiveTextProps = { subscribe: (listener: () => void) => () => void; read: () => string };

/** A string inside a Text that follows a store, without redrawing anything around it. */
export function LiveText({ subscribe, read }: LiveTextProps): ReactNode {
  return useSyncExternalStore(subscribe, read);
}
