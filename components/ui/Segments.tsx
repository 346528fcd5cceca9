import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/constants/layout";
import type { Colour } from "@/constants/palette";
import { useLayout } from "@/contexts/LayoutContext";
import type { Language } from "@/types/content";

import { Box } from "./Box";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  values: readonly Value[];
  selected: Value;
  nameOf: (value: Value) => string;
  onSelect: (value: Value) => void;
  fill?: Colour;
  /** Tabs switch what is shown; otherwise the segments are a choice. */
  tabs?: boolean;
  langOf?: (value: Value) => Language;
};

export function Segments<Value extends string | number>({
  label,
  values,
  selected,
  nameOf,
  onSelect,
  fill = "page",
  tabs,
  langOf,
}: Props<Value>): ReactNode {
  const { narrow } = useLayout();
  return (
    <Box
      wrap
      role={tabs ? "tablist" : "radiogroup"}
      aria-label={label}
      fill={fill}
      style={styles.track}
    >
      {values.map((value) => {
        const on = value === selected;
        return (
          <Touchable
            key={value}
            accessibilityLanguage={langOf?.(value)}
            role={tabs ? "tab" : "radio"}
            {...(tabs ? { "aria-selected": on } : { "aria-checked": on })}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <Box centred fill={on ? "accent" : undefined} style={styles.thumb}>
              <Text
                size={narrow ? "caption" : "small"}
                tone={on ? "onFill" : "muted"}
                lang={langOf?.(value)}
              >
                {nameOf(value)}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: TOUCH_TARGET / 2, paddingHorizontal: 3 },
  segment: { flexGrow: 1, paddingVertical: 3, borderRadius: RADIUS.pill },
  thumb: { minHeight: TOUCH_TARGET - 6, paddingHorizontal: 4, borderRadius: RADIUS.pill },
});
