import type { ReactNode } from "react";
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeProps,
  type TextStyle,
} from "react-native";

import type { Colour } from "@/constants/palette";
import { FONTS, TYPE_SCALE, type TextSize } from "@/constants/typeScale";
import { usePreferences } from "@/contexts/PreferencesContext";
import { BROWSER_TEXT_SCALE } from "@/device/display";
import type { Language } from "@/types/content";

import { joinStyles } from "./joinStyles";
import { paintsOf } from "./sheetStyles";

export type SpanProps = NativeProps & {
  tone?: Colour;
  strong?: boolean;
  italic?: boolean;
  struck?: boolean;
  /** Set where the text is not in the interface language, so a screen reader changes voice. */
  lang?: Language;
};

export type TextProps = SpanProps & { size?: TextSize; centred?: boolean };

/** Display type is large already; growing it as much as body text would break words apart. */
function growthLimit(size: TextSize): number {
  return Math.max(1.1, 40 / TYPE_SCALE[size].fontSize);
}

export function typeStyle(size: TextSize): TextStyle {
  const scale = Math.min(BROWSER_TEXT_SCALE, growthLimit(size));
  const { fontSize, lineHeight } = TYPE_SCALE[size];
  return { fontFamily: FONTS.regular, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

function useLettering({ tone, strong, italic, struck, style, ...props }: SpanProps): NativeProps {
  const { colours, language } = usePreferences();
  return {
    accessibilityLanguage: props.lang ?? language,
    style: [
      style,
      joinStyles(styles, { italic, strong, struck }),
      tone && paintsOf(colours).tones[tone],
    ],
    ...props,
  };
}

/** A run inside a Text. It inherits whatever it does not set. */
export function Span(props: SpanProps): ReactNode {
  return <NativeText {...useLettering(props)} />;
}

export function Text({
  size = "body",
  tone = "ink",
  centred,
  style,
  ...props
}: TextProps): ReactNode {
  const block = [joinStyles(styles, size, "block", { centred }), style];
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimit(size)}
      {...useLettering({ ...props, tone, style: block })}
    />
  );
}

/** The small uppercase line above a group or a title. */
export function Label({ style, ...props }: TextProps): ReactNode {
  return <Text size="caption" tone="muted" style={[styles.label, style]} {...props} />;
}

const styles = StyleSheet.create({
  caption: typeStyle("caption"),
  small: typeStyle("small"),
  body: typeStyle("body"),
  title: typeStyle("title"),
  heading: typeStyle("heading"),
  display: typeStyle("display"),
  hero: typeStyle("hero"),
  score: typeStyle("score"),
  // A browser gives every positioned element a layer of its own to paint.
  block: { flexShrink: 1, position: process.env.EXPO_OS === "web" ? "static" : "relative" },
  strong: { fontFamily: FONTS.semibold },
  italic: { fontFamily: FONTS.italic },
  struck: { textDecorationLine: "line-through" },
  centred: { textAlign: "center" },
  label: { textTransform: "uppercase", letterSpacing: 0.6 },
});
