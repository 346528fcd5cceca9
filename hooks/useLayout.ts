import { useWindowDimensions } from "react-native";

import { BREAKPOINTS } from "@/constants/layout";
import { BROWSER_TEXT_SCALE } from "@/device/display";

export type Layout = Record<
  keyof typeof BREAKPOINTS | "sideways" | "largeText" | "keyboard",
  boolean
>;

/** Sizes are counted in text, so that large type gets the layout of a smaller screen. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale * BROWSER_TEXT_SCALE);
  const wide = width / scale >= BREAKPOINTS.wide;
  const short = height / scale < BREAKPOINTS.short;
  return {
    narrow: width / scale < BREAKPOINTS.narrow,
    wide,
    rail: width / scale >= BREAKPOINTS.rail,
    short,
    // A phone on its side has width to spare and no height.
    sideways: wide && short,
    largeText: scale >= 1.3,
    // Shortcuts are advertised only where there is likely to be a keyboard.
    keyboard: process.env.EXPO_OS === "web" && width >= BREAKPOINTS.rail,
  };
}
