import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Circle } from "react-native-svg";

import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { announce } from "@/device/announce";

import { Appear } from "./Appear";
import { Box, Card } from "./Box";
import { Hero } from "./Hero";
import { ARC, Ring, RING_LENGTH } from "./Ring";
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
  const { strings, colours } = usePreferences();
  const { wide, roomy } = useLayout();
  const grand = wide && !compact;
  const encouragement = score >= 0.6 * total ? strings.nearlyThere : strings.keepGoing;
  const headline = score === total ? strings.fullMarks : encouragement;
  const spoken = `${strings.countOf(score, total)}. ${headline}`;
  useEffect(() => announce(spoken), [spoken]);

  const figure = <Text size="score" strong>{`${score}/${total}`}</Text>;
  const words = (
    <Box gap={2} centred={grand} style={!grand && styles.words}>
      <Text strong size={grand ? "heading" : "body"}>
        {headline}
      </Text>
      <Text size="small" tone="muted">
        {detail}
      </Text>
      {children}
    </Box>
  );

  if (!grand) {
    return (
      <Appear spring>
        <Card wrap gap={undefined} style={styles.card}>
          {figure}
          {words}
        </Card>
      </Appear>
    );
  }
  const arc = score > 0 && (
    <Circle
      {...ARC}
      stroke={score === total ? colours.correct : colours.accent}
      strokeDashoffset={RING_LENGTH * (1 - score / total)}
    />
  );
  return (
    <Hero gap={roomy ? 24 : 0}>
      {roomy ? (
        <Ring size={240} arc={arc}>
          {figure}
        </Ring>
      ) : (
        figure
      )}
      {words}
    </Hero>
  );
}

const styles = StyleSheet.create({
  card: { columnGap: 18, paddingVertical: 12 },
  words: { flexGrow: 1, flexBasis: 136 },
});
