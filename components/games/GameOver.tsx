import { type ReactNode, useEffect } from "react";

import { Box } from "@/components/ui/Box";
import { Section } from "@/components/ui/Group";
import { Hero } from "@/components/ui/Hero";
import { Summary } from "@/components/ui/Summary";
import { Label, Text } from "@/components/ui/Text";
import { WordGroup } from "@/components/words/WordGroup";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { announce } from "@/device/announce";
import { useLeave } from "@/hooks/useLeave";
import { type GameResult, medalFor } from "@/rules/games/topScores";
import { gamePoints } from "@/rules/points";
import type { Game } from "@/types/progress";

import { Medal, TopScores } from "./TopScores";

type Props = { game: Game; result: GameResult; rank?: number; onPlay: () => void };

export function GameOver({ game, result: { score, missed }, rank, onPlay }: Props): ReactNode {
  const { strings } = usePreferences();
  const { games } = strings;
  const { roomy } = useLayout();
  const leave = useLeave("/practice");
  const medal = rank ? games.medals[medalFor(rank)] : games.noMedal;
  useEffect(() => announce(`${games.score} ${score}. ${medal}`), [games, score, medal]);

  return (
    <Summary
      title={strings.places[game]}
      closeTo="/practice"
      other={{ label: strings.done, onPress: leave }}
      onFinish={onPlay}
      finishLabel={games.playAgain}
      result={
        <Hero gap={roomy ? 32 : 8}>
          <Box centred>
            <Label>{games.score}</Label>
            <Text size="score" strong>
              {score}
            </Text>
            <Text size="small" tone="muted">
              {strings.pointsEarned(gamePoints(score))}
            </Text>
          </Box>
          <Box row={!roomy} centred gap={12}>
            {rank && <Medal rank={rank} size={roomy ? 112 : 48} />}
            <Box style={{ flexShrink: 1 }}>
              <Text strong centred={roomy || !rank}>
                {medal}
              </Text>
              <Text size="small" tone="muted" centred={roomy || !rank}>
                {rank ? games.rank(rank) : games.unranked}
              </Text>
            </Box>
          </Box>
        </Hero>
      }
    >
      <WordGroup label={strings.words.missed} words={missed} />
      <Section label={games.topTen}>
        <TopScores game={game} />
      </Section>
    </Summary>
  );
}
