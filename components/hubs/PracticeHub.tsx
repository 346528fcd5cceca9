import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { Grid, Panes } from "@/components/ui/Grid";
import { Group, Section } from "@/components/ui/Group";
import { PlaceRow, PlaceTile } from "@/components/ui/Places";
import { StatusMark } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useDailyQuizState } from "@/hooks/useDailyQuizState";
import { useDeck } from "@/hooks/useDeck";
import { useProgress } from "@/hooks/useProgress";
import { GAMES } from "@/rules/games/topScores";
import { FEWEST_SMART_CARDS, QUIZ_LENGTH } from "@/rules/quizzes";

export function PracticeHub(): ReactNode {
  const { strings } = usePreferences();
  const { review, quiz, games } = strings;
  const router = useRouter();
  const { wide } = useLayout();
  const { deck, due } = useDeck();
  const daily = useDailyQuizState();
  const scores = useProgress("scores");
  const idleLabel = deck.length === 0 ? review.getCards : review.caughtUp;

  return (
    <Screen title={strings.tabs.practice}>
      <Card row={wide} gap={wide ? 32 : 10}>
        <Box spread grow={wide} gap={8}>
          <Box grow>
            <Text role="heading" aria-level={2} size="title" strong>
              {strings.places.review}
            </Text>
            <Text size="small" tone="muted">
              {review.dueNow(due.length)}
            </Text>
          </Box>
          <Text size="hero" strong>
            {strings.number(due.length)}
          </Text>
        </Box>
        <Button
          look={due.length > 0 ? "primary" : "onCard"}
          label={due.length > 0 ? review.start : idleLabel}
          onPress={() => router.navigate("/review")}
          style={wide && styles.start}
        />
      </Card>
      <Panes>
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
        <Section label={games.heading}>
          <Grid columns={2}>
            {GAMES.map((game) => {
              const best = scores[game]?.[0];
              return (
                <PlaceTile
                  key={game}
                  place={game}
                  detail={best ? `${strings.best} ${best.score}` : games.notPlayed}
                />
              );
            })}
          </Grid>
        </Section>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({ start: { minWidth: 240 } });
