import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ActionCard } from "@/components/ui/ActionCard";
import { Appear } from "@/components/ui/Appear";
import { Box, Card } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import type { HeaderProps } from "@/components/ui/Header";
import { joinStyles } from "@/components/ui/joinStyles";
import { Screen } from "@/components/ui/Screen";
import { Label } from "@/components/ui/Text";
import { VerdictLine } from "@/components/ui/VerdictLine";
import { GUTTER, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { haptic } from "@/device/haptics";
import { useKeys } from "@/hooks/useKeys";
import { useTurns } from "@/hooks/useTurns";

import { type Choices, OptionList } from "./OptionList";

export type ChoiceItem = Choices & { instruction: string; prompt: ReactNode; feedback: ReactNode };

type Props = {
  header: HeaderProps;
  items: ChoiceItem[];
  /** The results of a round that was left part-way. */
  earlier?: boolean[];
  /** Gets every result so far, the new one last. */
  onAnswer: (results: boolean[]) => void;
  summary: (results: boolean[], chosen: (number | undefined)[]) => ReactNode;
};

/** Multiple-choice questions with feedback after each: a quiz, or a grammar check. */
export function ChoiceRound({ header, items, earlier = [], onAnswer, summary }: Props): ReactNode {
  const { strings } = usePreferences();
  const { short, sideways, roomy } = useLayout();
  const { position, answers, answer, next } = useTurns<{ option?: number; correct: boolean }>(
    earlier.map((correct) => ({ correct }))
  );
  const item = items.at(position);
  const reply = answers.at(position);

  useKeys((key) => key === "Enter" && reply && next);

  if (!item)
    return summary(
      answers.map(({ correct }) => correct),
      answers.map(({ option }) => option)
    );

  const choose = (option: number): void => {
    const correct = option === item.answerIndex;
    const soFar = answer({ option, correct });
    if (!soFar) return;
    haptic(correct ? "correct" : "incorrect");
    onAnswer(soFar.map((given) => given.correct));
  };

  // A small phone's feedback takes the room of two options.
  const cramped = short && !sideways;
  const kind = reply?.correct ? "correct" : "incorrect";
  const feedback = reply && (
    <Appear style={styles.feedback}>
      <VerdictLine
        kind={kind}
        text={strings.verdicts[kind]}
        answer={item.options[item.answerIndex]}
      />
      {item.feedback}
    </Appear>
  );
  const question = (
    <Box
      centred
      gap={6}
      fill={roomy ? "card" : undefined}
      style={joinStyles(styles, short ? "tightPrompt" : "prompt", { promptCard: roomy })}
    >
      <Label centred>{item.instruction}</Label>
      {item.prompt}
    </Box>
  );

  return (
    <Screen
      {...header}
      aside={strings.countOf(position + 1, items.length)}
      progress={answers.length / items.length}
      column={!sideways}
      phase={position + answers.length}
      page={position}
      keepsEnd={cramped && Boolean(reply)}
      companion={
        sideways && (
          <Card gap={8} style={styles.sideCard}>
            {question}
            {feedback}
          </Card>
        )
      }
      footer={
        <ActionCard feedback={!sideways && feedback}>
          <Button label={strings.next} disabled={!reply} onPress={next} />
        </ActionCard>
      }
    >
      {!sideways && question}
      <OptionList choices={item} reply={reply} markedOnly={cramped} onChoose={choose} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 140, paddingVertical: 12 },
  promptCard: { minHeight: 220, borderRadius: RADIUS.card, paddingHorizontal: GUTTER },
  tightPrompt: { paddingTop: 6 },
  sideCard: { flexGrow: 1, justifyContent: "center", paddingVertical: 8 },
  feedback: { gap: 6 },
});
