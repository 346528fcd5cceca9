import { type ReactNode, useState } from "react";

import { Box, Card } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Group";
import type { HeaderProps } from "@/components/ui/Header";
import { Option } from "@/components/ui/Option";
import { Pager } from "@/components/ui/Pager";
import { Screen } from "@/components/ui/Screen";
import { Label, Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { AttemptControl } from "@/hooks/useAttempt";
import { useKeys } from "@/hooks/useKeys";
import type { Player } from "@/hooks/usePlayer";
import { optionOrders } from "@/rules/listening";
import type { ListeningExercise } from "@/types/content";

import { Briefing } from "./Briefing";
import { PlayerCard } from "./PlayerCard";

type Props = {
  header: HeaderProps;
  exercise: ListeningExercise;
  player: Player;
  control: AttemptControl;
  onSubmit: () => void;
};

export function ListeningQuestions({
  header,
  exercise,
  player,
  control,
  onSubmit,
}: Props): ReactNode {
  const { strings } = usePreferences();
  const { wide, roomy, tall } = useLayout();
  const { questions } = exercise;
  const { answers, seed, readTranscript } = control.attempt;
  const unanswered = questions.findIndex(({ id }) => answers[id] === undefined);
  const [position, setPosition] = useState(unanswered === -1 ? questions.length - 1 : unanswered);
  const question = questions[position];
  const order = optionOrders(exercise, seed)[position];

  function mainAction(): { label: string; onPress: () => void } {
    if (position < questions.length - 1)
      return { label: strings.next, onPress: () => setPosition(position + 1) };
    if (unanswered === -1 || unanswered === position)
      return { label: strings.listening.submit, onPress: onSubmit };
    return {
      label: strings.listening.answerQuestion(unanswered + 1),
      onPress: () => setPosition(unanswered),
    };
  }
  const main = mainAction();
  const blocked = position === questions.length - 1 && unanswered === position;

  useKeys((key) => {
    if (key === "Enter") return !blocked && main.onPress;
    const option = order[Number(key) - 1];
    return option !== undefined && (() => control.choose(question.id, option));
  });

  const wayOut = !readTranscript && (
    <Box gap={8}>
      <Text size="small" tone="muted">
        {strings.listening.readInstead}
      </Text>
      <Button
        look="onCard"
        label={strings.listening.showTranscript}
        onPress={control.openTranscript}
      />
    </Box>
  );

  // On a small phone the options need the room under the player.
  const sceneFirst = !wide && tall;
  const notes = readTranscript ? (
    <Section label={strings.listening.transcript}>
      <Card>
        <Text lang="es">{exercise.transcript.map(({ es }) => es).join(" ")}</Text>
      </Card>
    </Section>
  ) : (
    <Briefing exercise={exercise} audible={!player.failed} />
  );

  return (
    <Screen
      {...header}
      stage="low"
      phase={position}
      page={position}
      pinned={<PlayerCard timing={exercise} player={player} wayOut={wayOut} />}
      companion={wide && notes}
      footer={
        <Pager
          first={position === 0}
          onPrevious={() => setPosition(position - 1)}
          next={{ ...main, disabled: blocked }}
        />
      }
    >
      {sceneFirst && notes}
      <Box gap={4} style={sceneFirst && { marginTop: 8 }}>
        <Label>{strings.listening.questionOf(position + 1, questions.length)}</Label>
        <Text role="heading" aria-level={2} size={roomy ? "display" : "title"} strong lang="es">
          {question.prompt}
        </Text>
      </Box>
      <Box role="radiogroup" aria-label={question.prompt} lang="es" gap={10}>
        {order.map((option, place) => (
          <Option
            key={option}
            radio
            text={question.options[option]}
            lang="es"
            index={place}
            state={answers[question.id] === option ? "chosen" : "plain"}
            onChoose={() => control.choose(question.id, option)}
          />
        ))}
      </Box>
      {!wide && !sceneFirst && notes}
    </Screen>
  );
}
