import { type ReactNode, useState } from "react";

import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { deckOf } from "@/course/lessons";
import { freshSeed } from "@/device/seed";
import { useLeave } from "@/hooks/useLeave";
import { dateKey } from "@/rules/calendar";
import type { Question } from "@/rules/questions";
import { dailyQuiz, quickQuiz, type QuizMode, smartQuiz } from "@/rules/quizzes";
import { seededRandom } from "@/rules/random";
import type { Vocabulary } from "@/types/content";
import type { DateKey, Progress } from "@/types/progress";

import { Quiz } from "./Quiz";

type Paper = { seed: number; questions: Question[]; daily?: { date: DateKey; results: boolean[] } };

function setPaper(
  mode: QuizMode,
  vocabulary: Vocabulary,
  { cards, dailyQuizzes }: Progress
): Paper {
  const seed = freshSeed();
  if (mode === "quick") return { seed, questions: quickQuiz(vocabulary, seededRandom(seed)) };
  if (mode === "smart")
    return { seed, questions: smartQuiz(vocabulary, deckOf(cards), seededRandom(seed)) };
  // A quiz that is begun before midnight stays that day's quiz.
  const now = new Date();
  const date = dateKey(now);
  return {
    seed,
    questions: dailyQuiz(vocabulary, now),
    daily: { date, results: dailyQuizzes[date] ?? [] },
  };
}

export function PracticeQuiz({ mode }: { mode: QuizMode }): ReactNode {
  const { strings } = usePreferences();
  const vocabulary = useVocabulary();
  const store = useStore();
  const leave = useLeave("/practice");
  const newPaper = (): Paper => setPaper(mode, vocabulary, store.getSnapshot().progress);
  const [{ seed, ...paper }, replacePaper] = useState(newPaper);

  return (
    <Quiz
      key={seed}
      {...paper}
      title={strings.places[mode]}
      onAgain={() => replacePaper(newPaper())}
      onFinish={leave}
      finishLabel={strings.done}
    />
  );
}
