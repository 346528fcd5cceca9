import type { ReactNode } from "react";

import { Box, Card } from "@/components/ui/Box";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useProgress } from "@/hooks/useProgress";
import { standingOf } from "@/rules/levels";

import { LevelBar } from "./LevelBar";

export function LevelCard(): ReactNode {
  const { strings } = usePreferences();
  const { progress } = strings;
  const { totalPoints } = useProgress("stats");
  const { level, rank, fraction, nextAt } = standingOf(totalPoints);
  return (
    <Card gap={8}>
      <Box spread wrap>
        <Text size="heading" strong>
          {progress.level(level)}{" "}
          <Text size="small" tone="muted">
            {progress.ranks[rank]}
          </Text>
        </Text>
        <Text strong>{strings.points(totalPoints)}</Text>
      </Box>
      <LevelBar fraction={fraction} />
      <Text size="small" tone="muted">
        {nextAt ? progress.toNextLevel(nextAt - totalPoints, level + 1) : progress.topLevel}
      </Text>
    </Card>
  );
}
