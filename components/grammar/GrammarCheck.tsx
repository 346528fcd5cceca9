import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { type ChoiceItem, ChoiceRound } from "@/components/quiz/ChoiceRound";
import { Box } from "@/components/ui/Box";
import { Group } from "@/components/ui/Group";
import { Explanation, Sentence } from "@/components/ui/Marked";
import { OptionMark } from "@/components/ui/Option";
import { ScoreCard } from "@/components/ui/ScoreCard";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { GAP } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useRecord } from "@/hooks/useRecord";
import { answerCheck } from "@/rules/grammar";
import { BLANK } from "@/rules/marks";
import { POINTS } from "@/rules/points";
import { scoreOf } from "@/rules/quizzes";
import type { GrammarQuestion, GrammarTopic } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

function Correction({
  question,
  chosen,
}: {
  question: GrammarQuestion;
  chosen?: number;
}): ReactNode {
  const { language } = usePreferences();
  const { prompt, options, answerIndex, explanation } = question;
  const missed = chosen !== undefined && chosen !== answerIndex;
  return (
    <Box gap={GAP} style={styles.answer}>
      <OptionMark state={missed ? "incorrect" : "correct"} />
      <Box grow gap={2}>
        {missed && (
          <Text size="small" tone="muted" struck lang="es">
            {options[chosen]}
          </Text>
        )}
        <Sentence>{prompt.replace(BLANK, `[${options[answerIndex]}]`)}</Sentence>
        {missed && <Explanation>{explanation[language]}</Explanation>}
      </Box>
    </Box>
  );
}

export function GrammarCheck({
  topic,
  onComplete,
  ...finish
}: ExerciseProps & { topic: GrammarTopic }): ReactNode {
  const { strings, language, titleOf } = usePreferences();
  const record = useRecord();
  const [attempt, setAttempt] = useState(1);
  const { questions } = topic;
  const header = { title: titleOf(topic), closeTo: `/learn/grammar/${topic.id}` };

  const items = questions.map(({ prompt, options, answerIndex, explanation }): ChoiceItem => ({
    options,
    answerIndex,
    lang: "es",
    instruction: strings.quiz.instructions.complete,
    prompt: (
      <Sentence role="heading" aria-level={2} size="heading" centred>
        {prompt}
      </Sentence>
    ),
    feedback: <Explanation>{explanation[language]}</Explanation>,
  }));

  function save(results: boolean[]): void {
    record(answerCheck(topic, results));
    if (results.length === questions.length) onComplete?.();
  }

  const summary = (results: boolean[], chosen: (number | undefined)[]): ReactNode => (
    <Summary
      stage="high"
      {...header}
      {...finish}
      other={{ label: strings.tryAgain, onPress: () => setAttempt(attempt + 1) }}
      result={
        <ScoreCard
          score={scoreOf(results)}
          total={questions.length}
          detail={strings.pointsEarned(scoreOf(results) * POINTS.answer)}
        />
      }
    >
      <Group>
        {questions.map((question, index) => (
          <Correction key={question.id} question={question} chosen={chosen[index]} />
        ))}
      </Group>
    </Summary>
  );

  return (
    <ChoiceRound key={attempt} header={header} items={items} onAnswer={save} summary={summary} />
  );
}

const styles = StyleSheet.create({ answer: { flexDirection: "row", padding: 16 } });
