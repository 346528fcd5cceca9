import { type ReactNode, useSyncExternalStore } from "react";

import type { Signal } from "@/device/Signal";

export type LiveTextProps = { subscribe: Signal["subscribe"]; read: () => string };

/** A string inside a Text that follows a store, without redrawing anything around it. */
export function LiveText({ subscribe, read }: LiveTextProps): ReactNode {
  return useSyncExternalStore(subscribe, read);
}
