import { createContext, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { BREAKPOINTS } from "@/constants/layout";
import { BROWSER_TEXT_SCALE } from "@/device/display";

import { useProvided } from "./useProvided";

type Layout = Record<
  keyof typeof BREAKPOINTS | "sideways" | "roomy" | "upright" | "largeText" | "keyboard",
  boolean
> & {
  textScale: number;
};

const LayoutContext = createContext<Layout | undefined>(undefined);

/** Sizes are counted in text, so that large type gets the layout of a smaller screen. */
export function LayoutProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale * BROWSER_TEXT_SCALE);
  const wide = width / textScale >= BREAKPOINTS.wide;
  const short = height / textScale < BREAKPOINTS.short;
  const layout: Layout = {
    textScale,
    narrow: width / textScale < BREAKPOINTS.narrow,
    wide,
    rail: width / textScale >= BREAKPOINTS.rail,
    short,
    tall: height / textScale >= BREAKPOINTS.tall,
    // A phone on its side has width to spare and no height.
    sideways: wide && short,
    roomy: wide && !short,
    // A tablet held upright has more height than two short panes can use.
    upright: wide && height > width,
    largeText: textScale >= 1.3,
    // Shortcuts are advertised only where there is likely to be a keyboard.
    keyboard: process.env.EXPO_OS === "web" && width >= BREAKPOINTS.rail,
  };
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  return useProvided(LayoutContext, "LayoutProvider");
}
