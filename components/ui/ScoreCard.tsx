import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { announce } from "@/device/announce";

import { Appear } from "./Appear";
import { Box, Card } from "./Box";
import { Text } from "./Text";

type Props = {
  score: number;
  total: number;
  detail: string;
  /** Stays one line high on a wide screen too, where it otherwise fills a pane of its own. */
  compact?: boolean;
  children?: ReactNode;
};

export function ScoreCard({ score, total, detail, compact, children }: Props): ReactNode {
  const { strings } = usePreferences();
  const grand = useLayout().wide && !compact;
  const encouragement = score >= 0.6 * total ? strings.nearlyThere : strings.keepGoing;
  const headline = score === total ? strings.fullMarks : encouragement;
  const spoken = `${strings.countOf(score, total)}. ${headline}`;
  useEffect(() => announce(spoken), [spoken]);

  return (
    <Appear spring>
      <Card
        wrap={!grand}
        centred={grand}
        gap={undefined}
        style={grand ? styles.grand : styles.card}
      >
        <Text size="score" strong>{`${score}/${total}`}</Text>
        <Box gap={2} centred={grand} style={!grand && styles.words}>
          <Text strong size={grand ? "heading" : "body"}>
            {headline}
          </Text>
          <Text size="small" tone="muted">
            {detail}
          </Text>
          {children}
        </Box>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: { columnGap: 18, paddingVertical: 12 },
  grand: { paddingVertical: 72 },
  words: { flexGrow: 1, flexBasis: 120 },
});
