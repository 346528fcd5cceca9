import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFound } from "@/components/frame/NotFound";
import { PracticeQuiz, QUIZ_MODES } from "@/components/quiz/PracticeQuiz";
import { VocabularyProvider } from "@/contexts/VocabularyContext";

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
