import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { usePreferences } from "@/contexts/PreferencesContext";
import { announce } from "@/device/announce";

import { Appear } from "./Appear";
import { Box, Card } from "./Box";
import { Text } from "./Text";

type Props = { score: number; total: number; detail: string; children?: ReactNode };

export function ScoreCard({ score, total, detail, children }: Props): ReactNode {
  const { strings } = usePreferences();
  const encouragement = score >= 0.6 * total ? strings.nearlyThere : strings.keepGoing;
  const headline = score === total ? strings.fullMarks : encouragement;
  const spoken = `${strings.countOf(score, total)}. ${headline}`;
  useEffect(() => announce(spoken), [spoken]);

  return (
    <Appear spring>
      <Card wrap gap={undefined} style={styles.card}>
        <Text size="score" strong>{`${score}/${total}`}</Text>
        <Box gap={2} style={styles.words}>
          <Text strong>{headline}</Text>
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
  words: { flexGrow: 1, flexBasis: 120 },
});
