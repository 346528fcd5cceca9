import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { VocabularyProvider } from "@/contexts/VocabularyContext";

const WordPage = lazyScreen("WordPage");

export default function WordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VocabularyProvider>
      <WordPage id={id} />
    </VocabularyProvider>
  );
}
