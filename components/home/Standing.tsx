import type { ReactNode } from "react";

import { LevelBar } from "@/components/progress/LevelBar";
import { Box } from "@/components/ui/Box";
import { Pill } from "@/components/ui/Pill";
import { Span, Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useProgress, useStreak } from "@/hooks/useProgress";
import { standingOf } from "@/rules/levels";

export function StreakPill(): ReactNode {
  const { strings } = usePreferences();
  const streak = strings.days(useStreak());
  return (
    <Box accessible role="img" aria-label={`${strings.progress.streak}: ${streak}`}>
      <Pill icon="flame">{streak}</Pill>
    </Box>
  );
}

export function LevelLine(): ReactNode {
  const { strings } = usePreferences();
  const { progress } = strings;
  const { totalPoints } = useProgress("stats");
  const { level, rank, fraction, nextAt } = standingOf(totalPoints);
  return (
    <Box gap={6}>
      <Box spread wrap>
        <Text size="small" tone="muted">
          <Span strong tone="ink">
            {progress.level(level)}
          </Span>
          {` · ${progress.ranks[rank]}`}
        </Text>
        <Text size="small" tone="muted">
          {nextAt
            ? `${strings.number(totalPoints)} / ${strings.points(nextAt)}`
            : strings.points(totalPoints)}
        </Text>
      </Box>
      <LevelBar fraction={fraction} />
    </Box>
  );
}
