import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS } from "@/constants/layout";
import type { Colour } from "@/constants/palette";
import type { Language } from "@/types/content";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { Text, type TextProps } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export function Pill({
  icon,
  fill = "card",
  ...text
}: TextProps & { icon?: IconName; fill?: Colour }): ReactNode {
  return (
    <Box row gap={6} fill={fill} style={styles.pill}>
      {icon && <Icon name={icon} size={18} />}
      <Text size="small" {...text} />
    </Box>
  );
}

type ChipProps = TouchableProps & { label: string; icon?: IconName; lang?: Language; on?: boolean };

/** A pill that can be pressed. */
export function Chip({ label, icon, lang, on, fill = "card", ...props }: ChipProps): ReactNode {
  return (
    <Touchable
      accessibilityLanguage={lang}
      row
      centred
      gap={6}
      fill={on ? "accent" : fill}
      style={styles.pill}
      {...props}
    >
      <Text size="small" lang={lang} tone={on ? "onFill" : "ink"}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={18} tone={on ? "onFill" : "accent"} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: 14, paddingVertical: 6, maxWidth: "100%" },
});
