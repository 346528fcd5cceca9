import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { WordPage } from "@/components/words/WordPage";
import { VocabularyProvider } from "@/contexts/VocabularyContext";

export default function WordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VocabularyProvider>
      <WordPage id={id} />
    </VocabularyProvider>
  );
}
