import type { ReactNode } from "react";

import { Box } from "@/components/ui/Box";
import { Grid, Panes } from "@/components/ui/Grid";
import { Group, Section } from "@/components/ui/Group";
import { PlaceRow, PlaceTile } from "@/components/ui/Places";
import { Screen } from "@/components/ui/Screen";
import { StatusMark } from "@/components/ui/StatusMark";
import { Text } from "@/components/ui/Text";
import { GAP, GUTTER } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useDailyQuizState } from "@/hooks/useDailyQuizState";
import { useDeck } from "@/hooks/useDeck";
import { useProgress } from "@/hooks/useProgress";
import { GAMES } from "@/rules/games/topScores";
import { FEWEST_SMART_CARDS, QUIZ_LENGTH } from "@/rules/quizzes";

import { DueCard } from "./DueCard";

function Quizzes(): ReactNode {
  const { strings } = usePreferences();
  const { quiz } = strings;
  const { deck } = useDeck();
  const daily = useDailyQuizState();
  return (
    <Section label={quiz.heading}>
      <Group>
        <PlaceRow place="quick" detail={quiz.mixed(QUIZ_LENGTH)} />
        <PlaceRow
          place="daily"
          detail={daily.detail}
          status={
            daily.score !== undefined && (
              <Box row gap={8}>
                <Text strong>{`${daily.score}/${QUIZ_LENGTH}`}</Text>
                <StatusMark icon="correct" label={strings.done} />
              </Box>
            )
          }
        />
        <PlaceRow
          place="smart"
          detail={deck.length < FEWEST_SMART_CARDS ? quiz.randomWords : quiz.hardestWords}
        />
      </Group>
    </Section>
  );
}

function Games(): ReactNode {
  const { strings } = usePreferences();
  const { games } = strings;
  const { wide } = useLayout();
  const scores = useProgress("scores");
  return (
    <Section label={games.heading}>
      <Grid columns={2} gap={wide ? GUTTER : GAP}>
        {GAMES.map((game) => {
          const best = scores[game]?.[0];
          return (
            <PlaceTile
              key={game}
              place={game}
              detail={best ? `${strings.best} ${best.score}` : games.notPlayed}
            >
              {wide && (
                <Text size="small" style={{ marginTop: 8 }}>
                  {games[game].rules}
                </Text>
              )}
            </PlaceTile>
          );
        })}
      </Grid>
    </Section>
  );
}

export function PracticeHub(): ReactNode {
  const { strings } = usePreferences();
  const { upright } = useLayout();
  return (
    <Screen title={strings.tabs.practice}>
      <Panes stacked={upright}>
        <DueCard />
        <Quizzes />
      </Panes>
      <Games />
    </Screen>
  );
}
