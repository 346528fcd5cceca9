import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";

import { Box, Card } from "./Box";
import { Disc } from "./Disc";
import { Hero } from "./Hero";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { icon: IconName; title: string; text: string; hero?: boolean; children?: ReactNode };

/** A card for a moment with nothing to list: it says why, and its children say what to do next. */
export function Message({ icon, title, text, hero, children }: Props): ReactNode {
  const { roomy, short } = useLayout();
  const Frame = hero ? Hero : Card;
  const grand = hero && roomy;
  const plainSize = short ? 56 : 72;
  const size = grand ? 128 : plainSize;
  return (
    <Frame centred style={!short && styles.card}>
      <Disc size={size} fill="accentWash">
        <Icon name={icon} size={size / 2} />
      </Disc>
      <Text role="heading" aria-level={2} size={grand ? "display" : "heading"} strong centred>
        {title}
      </Text>
      <Text tone="muted" centred style={styles.measure}>
        {text}
      </Text>
      {children && (
        <Box gap={GAP} style={styles.measure}>
          {children}
        </Box>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 28 },
  measure: { width: "100%", maxWidth: 420 },
});
