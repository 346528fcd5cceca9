import type { ReactNode } from "react";

import { PlayButton } from "@/components/audio/PlayButton";
import { Box } from "@/components/ui/Box";
import { Later } from "@/components/ui/Later";
import { Example, Sentence } from "@/components/ui/Marked";
import { ScoreCard } from "@/components/ui/ScoreCard";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { Headword, WordKind } from "@/components/words/WordEntry";
import { WordGroup } from "@/components/words/WordGroup";
import { TOUCH_TARGET } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { useRecord } from "@/hooks/useRecord";
import { blankOut } from "@/rules/marks";
import { POINTS } from "@/rules/points";
import type { Question } from "@/rules/questions";
import { answerDaily, answerQuestion, scoreOf } from "@/rules/quizzes";
import { meaningOf, withArticle } from "@/rules/words";
import type { ExerciseProps } from "@/types/exercise";
import type { DateKey } from "@/types/progress";

import { type ChoiceItem, ChoiceRound } from "./ChoiceRound";

function Prompt({ question: { type, word } }: { question: Question }): ReactNode {
  const { language } = usePreferences();
  if (type === "match") return <Headword word={word} centred />;
  const example = word.examples[0].es;
  const texts = {
    recall: meaningOf(word, language),
    complete: blankOut(example),
    wordType: example,
  };
  return (
    <Sentence
      role="heading"
      aria-level={2}
      size="heading"
      centred
      lang={type === "recall" ? language : "es"}
    >
      {texts[type]}
    </Sentence>
  );
}

function WordFeedback({ question: { type, word } }: { question: Question }): ReactNode {
  const { language } = usePreferences();
  return (
    <>
      <Box row gap={8}>
        <Box grow>
          <Text strong lang="es">
            {withArticle(word)}
            {type === "wordType" && (
              <>
                {" "}
                <WordKind word={word} />
              </>
            )}
          </Text>
          <Text size="small">{meaningOf(word, language)}</Text>
        </Box>
        <Later width={TOUCH_TARGET} height={TOUCH_TARGET}>
          <PlayButton clip={clipOf.word(word)} text={word.headword} autoplay />
        </Later>
      </Box>
      <Example example={word.examples[0]} />
    </>
  );
}

type Props = ExerciseProps & {
  title: string;
  questions: Question[];
  /** For the Daily Quiz: its date, and how far it had got when it was opened. */
  daily?: { date: DateKey; results: boolean[] };
  onAgain?: () => void;
};

export function Quiz({
  title,
  questions,
  daily,
  onAgain,
  onComplete,
  ...finish
}: Props): ReactNode {
  const { strings, language } = usePreferences();
  const record = useRecord();
  const header = { title, closeTo: "/practice" };
  const replay = daily?.results.length === questions.length;

  function optionsOf(question: Question): Pick<ChoiceItem, "options" | "lang"> {
    switch (question.type) {
      case "wordType":
        return {
          lang: language,
          options: question.options.map((type) => strings.words.types[type]),
        };
      case "match":
        return {
          lang: language,
          options: question.options.map((word) => meaningOf(word, language)),
        };
      case "recall":
        return { lang: "es", options: question.options.map(withArticle) };
      case "complete":
        return { lang: "es", options: question.options.map(({ headword }) => headword) };
    }
  }

  const items = questions.map((question) => ({
    ...optionsOf(question),
    answerIndex: question.answerIndex,
    instruction: strings.quiz.instructions[question.type],
    prompt: <Prompt question={question} />,
    feedback: <WordFeedback question={question} />,
  }));

  function save(results: boolean[]): void {
    const position = results.length - 1;
    const correct = results[position];
    record(
      daily
        ? answerDaily(daily.date, position, correct)
        : answerQuestion("quiz", questions[position].word.id, correct)
    );
    if (results.length === questions.length) onComplete?.();
  }

  function summary(results: boolean[]): ReactNode {
    const words = questions.map(({ word }) => word);
    const missed = words.filter((_word, index) => !results[index]);
    const score = scoreOf(results);
    return (
      <Summary
        {...header}
        {...finish}
        other={
          onAgain && { label: daily ? strings.tryAgain : strings.anotherRound, onPress: onAgain }
        }
        result={
          <ScoreCard
            score={score}
            total={questions.length}
            detail={replay ? strings.quiz.replay : strings.pointsEarned(score * POINTS.answer)}
          />
        }
      >
        {missed.length > 0 ? (
          <WordGroup label={strings.words.missed} words={missed} />
        ) : (
          <WordGroup label={strings.quiz.wordsAsked} words={words} />
        )}
      </Summary>
    );
  }

  return (
    <ChoiceRound
      header={header}
      items={items}
      earlier={replay ? [] : daily?.results}
      onAnswer={save}
      summary={summary}
    />
  );
}
