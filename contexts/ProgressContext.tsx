import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { ProgressStore, type Snapshot } from "@/device/ProgressStore";
import { becomeSoleWriter } from "@/device/soleWriter";
import type { Storage } from "@/device/storage";

import { useProvided } from "./useProvided";

const MINUTE = 60_000;

const ProgressContext = createContext<ProgressStore | undefined>(undefined);

type Props = { storage: Storage; whileWaiting: ReactNode; children: ReactNode };

/** Shows nothing until progress has been read, so that no screen ever starts from the wrong state. */
export function ProgressProvider({ storage, whileWaiting, children }: Props): ReactNode {
  const [store] = useState(() => new ProgressStore(storage));
  const [waiting, setWaiting] = useState(false);
  const ready = useSyncExternalStore(store.subscribe, () => store.getSnapshot().ready);

  useEffect(() => {
    void becomeSoleWriter(() => setWaiting(true)).then(store.sync);
  }, [store]);

  useEffect(() => {
    // On the minute, so that midnight is noticed as it strikes.
    let timer: ReturnType<typeof setTimeout>;
    const awaitMinute = (): void => {
      timer = setTimeout(
        () => {
          store.tick();
          awaitMinute();
        },
        MINUTE - (Date.now() % MINUTE)
      );
    };
    awaitMinute();
    const foreground = AppState.addEventListener("change", store.tick);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [store]);

  return (
    <ProgressContext value={store}>{ready ? children : waiting && whileWaiting}</ProgressContext>
  );
}

export function useStore(): ProgressStore {
  return useProvided(ProgressContext, "ProgressProvider");
}

/** One part of the snapshot, always current. Screens use `useProgress` instead. */
export function useSnapshot<Part>(select: (snapshot: Snapshot) => Part): Part {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getSnapshot()));
}
