import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { joinStyles } from "@/components/ui/joinStyles";
import { Label, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import type { DialogueLine } from "@/types/content";

type Props = Pick<ViewProps, "onLayout"> & {
  line: DialogueLine;
  side: "left" | "right";
  speaking: boolean;
  english: boolean;
  onPress: () => void;
};

export function Bubble({ line, side, speaking, english, ...props }: Props): ReactNode {
  const fill = side === "left" ? "card" : "accentWash";
  const quiet = side === "left" ? "muted" : "ink";
  return (
    <Touchable
      gap={2}
      fill={fill}
      outline={speaking ? "accent" : fill}
      aria-current={speaking}
      accessibilityLanguage="es"
      style={joinStyles(styles, "bubble", side)}
      {...props}
    >
      <Label tone={quiet} lang="es">
        {line.speaker}
      </Label>
      <Text lang="es">{line.es}</Text>
      {english && (
        <Text size="small" tone={quiet} italic lang="en">
          {line.en}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "88%",
    borderWidth: 2,
    borderRadius: RADIUS.card,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  left: { alignSelf: "flex-start", borderBottomLeftRadius: 4 },
  right: { alignSelf: "flex-end", borderBottomRightRadius: 4 },
});
