import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { VocabularyProvider } from "@/contexts/VocabularyContext";
import { QUIZ_MODES } from "@/rules/quizzes";

const PracticeQuiz = lazyScreen("PracticeQuiz");

export default function QuizRoute(): ReactNode {
  const parameters = useLocalSearchParams();
  const mode = QUIZ_MODES.find((name) => name === parameters.mode);
  if (!mode) return <NotFound />;
  return (
    <VocabularyProvider>
      <PracticeQuiz key={mode} mode={mode} />
    </VocabularyProvider>
  );
}
