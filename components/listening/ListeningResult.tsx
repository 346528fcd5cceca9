import type { ReactNode } from "react";

import { ActionCard } from "@/components/ui/ActionCard";
import { Box } from "@/components/ui/Box";
import { Button, ButtonRow } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import type { HeaderProps } from "@/components/ui/Header";
import { Pill } from "@/components/ui/Pill";
import { ScoreCard } from "@/components/ui/ScoreCard";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { VocabularyProvider } from "@/contexts/VocabularyContext";
import { useKeys } from "@/hooks/useKeys";
import type { Player } from "@/hooks/usePlayer";
import type { Marking } from "@/rules/listening";
import { POINTS } from "@/rules/points";
import type { ListeningExercise } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

import { AnswerReview } from "./AnswerReview";
import { ClipVerbs, ClipWords } from "./ClipLinks";
import { PlayerCard, PlayerStrip } from "./PlayerCard";
import { Transcript } from "./Transcript";

type Props = ExerciseProps & {
  header: HeaderProps;
  exercise: ListeningExercise;
  player: Player;
  marking: Marking;
  onTryAgain: () => void;
};

export function ListeningResult({
  header,
  exercise,
  player,
  marking,
  onTryAgain,
  onFinish,
  finishLabel,
}: Props): ReactNode {
  const { strings } = usePreferences();
  const { wide } = useLayout();
  const { attempt, score, newBest, examPassed } = marking;

  useKeys((key) => key === "Enter" && onFinish);

  const details = [strings.pointsEarned(score * POINTS.answer)];
  const plays = Math.round(attempt.heardSeconds / exercise.duration);
  if (plays > 0 && attempt.slowestSpeed) {
    details.push(strings.listening.plays(plays, strings.audio.rate(attempt.slowestSpeed)));
  }

  const study = (
    <>
      <Transcript exercise={exercise} player={player} />
      <VocabularyProvider>
        <ClipWords exercise={exercise} />
      </VocabularyProvider>
      <ClipVerbs exercise={exercise} />
    </>
  );

  return (
    <Screen
      {...header}
      phase="result"
      pinned={wide && <PlayerCard timing={exercise} player={player} />}
      companion={wide && study}
      footer={
        <ActionCard>
          {!wide && <PlayerStrip timing={exercise} player={player} />}
          <ButtonRow>
            <Button look="onCard" label={strings.tryAgain} onPress={onTryAgain} />
            <Button label={finishLabel} onPress={onFinish} />
          </ButtonRow>
        </ActionCard>
      }
    >
      <ScoreCard
        compact
        score={score}
        total={exercise.questions.length}
        detail={details.join(" · ")}
      >
        <Box wrap gap={6} style={{ marginTop: 4 }}>
          {newBest && (
            <Pill icon="star" fill="page">
              {strings.newBest}
            </Pill>
          )}
          {examPassed && (
            <Pill icon="seal" fill="page">
              {strings.listening.examMark}
            </Pill>
          )}
          {attempt.readTranscript && (
            <Text size="caption" tone="muted">
              {strings.listening.noBestSet}
            </Text>
          )}
        </Box>
      </ScoreCard>
      <Group>
        {exercise.questions.map((question) => (
          <AnswerReview
            key={question.id}
            question={question}
            chosen={attempt.answers[question.id] ?? question.answerIndex}
            onHear={() => player.playExcerpt({ sentence: question.evidence, loop: false })}
          />
        ))}
      </Group>
      {!wide && study}
    </Screen>
  );
}
