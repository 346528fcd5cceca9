import { type ReactNode, useState } from "react";

import { TopScores } from "@/components/games/TopScores";
import { BelowFold } from "@/components/ui/BelowFold";
import { Box } from "@/components/ui/Box";
import { Panes } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Group";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { usePreferences } from "@/contexts/PreferencesContext";
import { GAMES } from "@/rules/games/topScores";

import { Accuracy } from "./Accuracy";
import { Badges } from "./Badges";
import { Figures } from "./Figures";
import { LevelCard } from "./LevelCard";
import { PointsChart } from "./PointsChart";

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
  return (
    <Screen title={strings.tabs.progress}>
      <Panes>
        <>
          <LevelCard />
          <Figures />
          <PointsChart />
          <BelowFold>
            <Accuracy />
          </BelowFold>
        </>
        <>
          <BelowFold>
            <Badges />
          </BelowFold>
          <BelowFold>
            <GameBests />
          </BelowFold>
        </>
      </Panes>
    </Screen>
  );
}
