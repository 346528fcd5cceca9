import { memoize } from "es-toolkit/function/memoize";
import { mapValues } from "es-toolkit/object/mapValues";
import { StyleSheet } from "react-native";

import type { Colour, Palette } from "@/constants/palette";

// On the web a style from a sheet is a ready class name, while a plain object is translated on
// every draw. These are the styles that nearly every Box and Text has.

type Paint = Partial<Record<"color" | "backgroundColor" | "borderColor" | "outlineColor", string>>;

function paint(palette: Palette, property: keyof Paint): Record<Colour, Paint> {
  return StyleSheet.create(mapValues(palette, (colour) => ({ [property]: colour })));
}

export const paintsOf = memoize((palette: Palette) => ({
  tones: paint(palette, "color"),
  fills: paint(palette, "backgroundColor"),
  outlines: paint(palette, "borderColor"),
  focusRings: paint(palette, "outlineColor"),
}));

export const gapOf = memoize((gap: number) => StyleSheet.create({ spaced: { gap } }).spaced);
