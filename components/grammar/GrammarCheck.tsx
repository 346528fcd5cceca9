import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { type ChoiceItem, ChoiceRound } from "@/components/quiz/ChoiceRound";
import { Box } from "@/components/ui/Box";
import { Group } from "@/components/ui/Group";
import { Explanation, Sentence } from "@/components/ui/Marked";
import { OptionMark } from "@/components/ui/Option";
import { ScoreCard } from "@/components/ui/ScoreCard";
import { Summary } from "@/components/ui/Summary";
import { GAP } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useRecord } from "@/hooks/useRecord";
import { BLANK } from "@/rules/marks";
import { POINTS } from "@/rules/points";
import { scoreOf } from "@/rules/quizzes";
import { answerCheck } from "@/rules/study";
import type { GrammarTopic } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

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

  const summary = (results: boolean[]): ReactNode => (
    <Summary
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
        {questions.map(({ id, prompt, options, answerIndex, explanation }, index) => (
          <Box key={id} gap={GAP} style={styles.answer}>
            <OptionMark state={results[index] ? "correct" : "incorrect"} />
            <Box grow gap={2}>
              <Sentence>{prompt.replace(BLANK, `[${options[answerIndex]}]`)}</Sentence>
              {!results[index] && <Explanation>{explanation[language]}</Explanation>}
            </Box>
          </Box>
        ))}
      </Group>
    </Summary>
  );

  return (
    <ChoiceRound key={attempt} header={header} items={items} onAnswer={save} summary={summary} />
  );
}

const styles = StyleSheet.create({ answer: { flexDirection: "row", padding: 16 } });
