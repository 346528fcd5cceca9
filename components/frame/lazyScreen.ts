import { type ComponentType, createElement, type ReactNode } from "react";

import { load, useLoaded } from "@/contexts/useLoaded";

type Screens = typeof import("@/components/screens");

function importScreens(): Promise<Screens> {
  return import("@/components/screens");
}

export function prepareScreens(): void {
  // A failure here is met again, and shown, when a screen is opened.
  load(importScreens).catch(() => {});
}

/** Stands for a screen that start-up does not wait for. */
export function lazyScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  return function LazyScreen(props: object): ReactNode {
    const screens = useLoaded(importScreens);
    return screens && createElement(screens[name] as ComponentType, props);
  } as Screens[Name];
}
