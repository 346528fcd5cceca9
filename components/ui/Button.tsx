import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, TOUCH_TARGET } from "@/constants/layout";
import type { Colour } from "@/constants/palette";
import { useLayout } from "@/contexts/LayoutContext";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { joinStyles } from "./joinStyles";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

/** `onCard` and `onPage` are the quiet button, named after the ground it stands on. */
const LOOKS = {
  primary: { fill: "accent", tone: "onFill" },
  danger: { fill: "incorrect", tone: "onFill" },
  onCard: { fill: "page", tone: "ink" },
  onPage: { fill: "card", tone: "ink" },
  disabled: { fill: "track", tone: "muted" },
  disabledQuiet: { fill: "card", tone: "muted" },
} satisfies Record<string, { fill: Colour; tone: Colour }>;

type Labelled = TouchableProps & { label: string; icon?: IconName };

export function Button({
  label,
  icon,
  look = "primary",
  style,
  ...props
}: Labelled & { look?: keyof typeof LOOKS }): ReactNode {
  const { narrow } = useLayout();
  const faded = look === "primary" ? "disabled" : "disabledQuiet";
  const { fill, tone } = LOOKS[props.disabled ? faded : look];
  return (
    <Touchable row centred gap={6} fill={fill} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text size={narrow ? "small" : "body"} strong centred tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons share the row, and stack when their labels do not fit side by side. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactNode {
  return (
    <Box wrap gap={10}>
      {children.map(
        (button, index) =>
          button && (
            <Box
              key={index}
              style={joinStyles(styles, "share", { main: index === children.length - 1 })}
            >
              {button}
            </Box>
          )
      )}
    </Box>
  );
}

export function TextButton({
  label,
  icon,
  tone = "accent",
  ...props
}: Labelled & { tone?: Colour }): ReactNode {
  return (
    <Touchable row gap={6} style={styles.textButton} {...props}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text size="small" strong tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Labelled & { icon: IconName; tone?: Colour; size?: number };

export function IconButton({
  label,
  icon,
  tone = "ink",
  size = TOUCH_TARGET,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      centred
      aria-label={label}
      style={[styles.round, { width: size, height: size }, style]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone={props.disabled ? "hairline" : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 50, borderRadius: RADIUS.pill, paddingHorizontal: 16, paddingVertical: 8 },
  share: { flexGrow: 1, flexShrink: 1 },
  main: { flexGrow: 2 },
  textButton: { flexShrink: 1, borderRadius: RADIUS.tile },
  round: { borderRadius: RADIUS.pill },
});
