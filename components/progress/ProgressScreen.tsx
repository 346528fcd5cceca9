import { type ReactNode, useDeferredValue, useState } from "react";

import { TopScores } from "@/components/games/TopScores";
import { Box, Card } from "@/components/ui/Box";
import { Panes } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Group";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useProgress } from "@/hooks/useProgress";
import { GAMES } from "@/rules/games/topScores";
import { standingOf } from "@/rules/levels";
import { allTotals } from "@/rules/log";

import { Accuracy } from "./Accuracy";
import { Badges } from "./Badges";
import { Figures } from "./Figures";
import { LevelBar } from "./LevelBar";
import { PointsChart } from "./PointsChart";

function LevelCard(): ReactNode {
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

function GameBests(): ReactNode {
  const { games } = usePreferences().strings;
  const [game, setGame] = useState(GAMES[0]);
  return (
    <Section label={games.topTen}>
      <Box gap={8}>
        <Segments
          tabs
          label={games.heading}
          fill="card"
          values={GAMES}
          selected={game}
          nameOf={(value) => games[value].shortName}
          onSelect={setGame}
        />
        <TopScores game={game} />
      </Box>
    </Section>
  );
}

export function ProgressScreen(): ReactNode {
  const { strings } = usePreferences();
  const totals = allTotals({ log: useProgress("log"), totals: useProgress("totals") });
  // What starts below the fold is drawn a frame later, so that the tab opens at once.
  const settled = useDeferredValue(true, false);
  return (
    <Screen title={strings.tabs.progress}>
      <Panes>
        <>
          <LevelCard />
          <Figures />
          <PointsChart totals={totals} />
          {settled && <Accuracy totals={totals} />}
        </>
        <>
          {settled && <Badges />}
          {settled && <GameBests />}
        </>
      </Panes>
    </Screen>
  );
}
