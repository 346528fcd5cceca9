import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { Grid } from "@/components/ui/Grid";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { LESSONS } from "@/course/lessons";
import { useDeck } from "@/hooks/useDeck";
import { useProgress, useStreak } from "@/hooks/useProgress";
import { countDone } from "@/rules/lessons";

export function Figures(): ReactNode {
  const { strings } = usePreferences();
  const { figures } = strings.progress;
  const { mastered } = useDeck();
  const { narrow } = useLayout();
  const streak = useStreak();
  const { bestStreak } = useProgress("stats");
  const lessons = useProgress("lessons");
  const values: [string, number][] = [
    [figures.streak, streak],
    [figures.bestStreak, bestStreak],
    [figures.lessons, countDone(LESSONS, lessons)],
    [figures.mastered, mastered],
  ];
  const size = values.some(([, value]) => value >= 1000) ? "heading" : "display";

  return (
    <Card style={styles.card}>
      <Grid columns={narrow ? 2 : 4} gap={narrow ? 10 : 0}>
        {values.map(([label, value]) => (
          <Box key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Text size={size} strong centred>
              {strings.number(value)}
            </Text>
            <Text size="caption" tone="muted" centred>
              {narrow ? label : label.replace(" ", "\n")}
            </Text>
          </Box>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 4, paddingVertical: 14 } });
