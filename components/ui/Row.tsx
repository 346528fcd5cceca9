import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import type { Language } from "@/types/content";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { joinStyles } from "./joinStyles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  lang?: Language;
  detail?: string;
  /** Drawn on a tinted square at the start of the row. */
  emblem?: ReactNode;
  /** Replaces the chevron. */
  status?: ReactNode;
  children?: ReactNode;
  onPress: () => void;
};

export function Row({ title, lang, detail, emblem, status, children, onPress }: Props): ReactNode {
  const { narrow, largeText } = useLayout();
  return (
    <Touchable
      row
      gap={narrow ? 8 : GAP}
      onPress={onPress}
      accessibilityLanguage={lang}
      style={joinStyles(styles, "row", { narrow })}
    >
      {emblem && !largeText && (
        <Box centred fill="accentWash" style={styles.emblem}>
          {emblem}
        </Box>
      )}
      <Box grow>
        <Text lang={lang}>{title}</Text>
        {detail !== undefined && (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        )}
        {children}
        {largeText && status}
      </Box>
      {(!largeText && status) || <Icon name="chevronRight" tone="muted" size={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  narrow: { paddingHorizontal: 12 },
  emblem: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.tile },
});
