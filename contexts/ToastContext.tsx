import { createContext, type ReactNode, useContext, useEffect, useState } from "react";

import type { IconName } from "@/constants/icons";

import { useProvided } from "./useProvided";

const TOAST_MILLISECONDS = 3200;

export type Toast = { icon: IconName; text: string };

type Toaster = {
  show: (toast: Toast) => void;
  /** While held, toasts wait their turn: a running game must not be covered. */
  hold: (held: boolean) => void;
};

const ToasterContext = createContext<Toaster | undefined>(undefined);
const ShownContext = createContext<Toast | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<Toast[]>([]);
  const [held, hold] = useState(false);
  const [toaster] = useState<Toaster>({
    hold,
    show: (toast) =>
      setQueue((toasts) =>
        toasts.some(({ text }) => text === toast.text) ? toasts : [...toasts, toast]
      ),
  });
  const shown = held ? undefined : queue[0];

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => setQueue((toasts) => toasts.slice(1)), TOAST_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToasterContext value={toaster}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ToasterContext>
  );
}

export function useToaster(): Toaster {
  return useProvided(ToasterContext, "ToastProvider");
}

export function useShownToast(): Toast | undefined {
  return useContext(ShownContext);
}
