import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/layout";

import { Box, Card } from "./Box";
import { Disc } from "./Disc";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { icon: IconName; title: string; text: string; children?: ReactNode };

/** A card for a moment with nothing to list: it says why, and its children say what to do next. */
export function Message({ icon, title, text, children }: Props): ReactNode {
  return (
    <Card centred style={styles.card}>
      <Disc size={72} fill="accentWash">
        <Icon name={icon} size={36} />
      </Disc>
      <Text role="heading" aria-level={2} size="heading" strong centred>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 28 },
  measure: { width: "100%", maxWidth: 420 },
});
