import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Text } from "@/components/ui/Text";
import { GAP } from "@/constants/layout";

import { PlayButton } from "./PlayButton";

export function SpokenRow({
  text,
  detail,
  clip,
}: {
  text: string;
  detail: string;
  clip: string;
}): ReactNode {
  return (
    <Box row gap={GAP} style={styles.row}>
      <Box grow>
        <Text strong lang="es">
          {text}
        </Text>
        <Text size="small" tone="muted">
          {detail}
        </Text>
      </Box>
      <PlayButton clip={clip} text={text} />
    </Box>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 16, paddingVertical: 10 } });
