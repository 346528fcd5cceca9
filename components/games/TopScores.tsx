import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { Disc } from "@/components/ui/Disc";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { GAP } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useDates } from "@/hooks/useDates";
import { useProgress } from "@/hooks/useProgress";
import { medalFor } from "@/rules/games/topScores";
import type { Game } from "@/types/progress";

const MEDAL_TYPE = { 32: "caption", 48: "title", 112: "hero" } as const;

export function Medal({ rank, size }: { rank: number; size: keyof typeof MEDAL_TYPE }): ReactNode {
  const { games } = usePreferences().strings;
  const medal = medalFor(rank);
  return (
    <Disc
      size={size}
      fill={medal}
      ringed
      accessible
      role="img"
      aria-label={`${rank}. ${games.medals[medal]}`}
    >
      <Text size={MEDAL_TYPE[size]} strong tone="onMedal">
        {rank}
      </Text>
    </Disc>
  );
}

export function TopScores({ game, limit }: { game: Game; limit?: number }): ReactNode {
  const { strings } = usePreferences();
  const dates = useDates();
  const scores = useProgress("scores")[game] ?? [];

  if (scores.length === 0) {
    return (
      <Card row>
        <Icon name="trophy" tone="almost" size={28} />
        <Text size="small" tone="muted">
          {strings.games.noScores}
        </Text>
      </Card>
    );
  }
  return (
    <Group>
      {scores.slice(0, limit).map(({ id, score, at }, index) => (
        <Box key={id} wrap gap={GAP} style={styles.row}>
          <Medal rank={index + 1} size={32} />
          <Text strong style={styles.score}>
            {strings.number(score)}
          </Text>
          <Text size="small" tone="muted">
            {dates.date(at)}
          </Text>
        </Box>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 8 },
  score: { flexGrow: 1 },
});
