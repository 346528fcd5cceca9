import type { ReactNode } from "react";

import { LessonCard } from "@/components/lessons/LessonCard";
import { LevelBar } from "@/components/progress/LevelBar";
import { Box } from "@/components/ui/Box";
import { Panes } from "@/components/ui/Grid";
import { Later } from "@/components/ui/Later";
import { Pill } from "@/components/ui/Pill";
import { Screen } from "@/components/ui/Screen";
import { Span, Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useNow, useProgress } from "@/hooks/useProgress";
import { standingOf } from "@/rules/levels";
import { visibleStreak } from "@/rules/streak";

import { HomeTiles } from "./HomeTiles";
import { OfflineDownload } from "./OfflineDownload";
import { WordOfTheDay } from "./WordOfTheDay";

/** In Spain the afternoon begins with lunch, at two. */
function greeting(hour: number): string {
  if (hour < 6 || hour >= 21) return "Buenas noches";
  return hour < 14 ? "Buenos días" : "Buenas tardes";
}

export function Home(): ReactNode {
  const { strings } = usePreferences();
  const { progress } = strings;
  const { upright } = useLayout();
  const stats = useProgress("stats");
  const now = useNow();
  const { level, rank, fraction, nextAt } = standingOf(stats.totalPoints);
  const streak = strings.days(visibleStreak(stats, now));

  return (
    <Screen
      title={greeting(now.getHours())}
      lang="es"
      aside={
        <Box accessible role="img" aria-label={`${progress.streak}: ${streak}`}>
          <Pill icon="flame">{streak}</Pill>
        </Box>
      }
    >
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
              ? `${strings.number(stats.totalPoints)} / ${strings.points(nextAt)}`
              : strings.points(stats.totalPoints)}
          </Text>
        </Box>
        <LevelBar fraction={fraction} />
      </Box>
      <Panes stacked={upright}>
        <LessonCard />
        <WordOfTheDay />
      </Panes>
      <OfflineDownload />
      <Later>
        <HomeTiles />
      </Later>
    </Screen>
  );
}
