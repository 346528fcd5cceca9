import { type ReactNode, useState } from "react";

import { DialoguePage } from "@/components/dialogues/DialoguePage";
import { RolePlay } from "@/components/dialogues/RolePlay";
import { GrammarCheck } from "@/components/grammar/GrammarCheck";
import { Guide } from "@/components/grammar/Guide";
import { TopicPage } from "@/components/grammar/TopicPage";
import { Listening } from "@/components/listening/Listening";
import { Quiz } from "@/components/quiz/Quiz";
import { Typing } from "@/components/typing/Typing";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { GUIDES } from "@/course/guides";
import { EXERCISES } from "@/course/listening";
import { getById } from "@/course/lookup";
import { cellsOf, VERBS } from "@/course/verbs";
import { freshSeed } from "@/device/seed";
import { useTypingChoice } from "@/hooks/useTypingChoice";
import { lessonQuiz } from "@/rules/quizzes";
import { seededRandom } from "@/rules/random";
import type { Lesson, Step, Tense } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

import { TableStep } from "./TableStep";
import { WordsStep } from "./WordsStep";

function QuizStep({ lesson, ...exercise }: ExerciseProps & { lesson: Lesson }): ReactNode {
  const { strings } = usePreferences();
  const vocabulary = useVocabulary();
  const [questions] = useState(() => lessonQuiz(vocabulary, lesson, seededRandom(freshSeed())));
  return <Quiz title={strings.lessons.steps.quiz} questions={questions} {...exercise} />;
}

/** Each step is the stand-alone screen of its kind. A topic, table or dialogue is studied, then practised. */
export function LessonStep({
  lesson,
  step,
  ...exercise
}: ExerciseProps & { lesson: Lesson; step: Step }): ReactNode {
  const [{ vosotros }] = useTypingChoice();
  const [practising, setPractising] = useState(false);
  const practise = (): void => setPractising(true);
  const [id, tense] = step.refIds as [string, Tense?];

  switch (step.kind) {
    case "words":
      return <WordsStep wordIds={step.refIds} {...exercise} />;
    case "listening":
      return <Listening exercise={getById(EXERCISES, id)} {...exercise} />;
    case "quiz":
      return <QuizStep lesson={lesson} {...exercise} />;
    case "grammar": {
      const topic = getById(TOPICS, id);
      return practising ? (
        <GrammarCheck topic={topic} {...exercise} />
      ) : (
        <TopicPage topic={topic} onCheck={practise} />
      );
    }
    case "dialogue": {
      const dialogue = getById(DIALOGUES, id);
      return practising ? (
        <RolePlay dialogue={dialogue} {...exercise} />
      ) : (
        <DialoguePage dialogue={dialogue} onRolePlay={practise} {...exercise} />
      );
    }
    case "verbs": {
      if (!tense) return <Guide guide={getById(GUIDES, id)} {...exercise} />;
      const pool = cellsOf({ verbIds: [id], tenses: [tense], vosotros });
      return practising ? (
        <Typing plan={{ pool, size: pool.length }} mode="conjugate" {...exercise} />
      ) : (
        <TableStep verb={getById(VERBS, id)} tense={tense} onPractise={practise} />
      );
    }
  }
}
