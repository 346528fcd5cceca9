import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { VocabularyProvider } from "@/contexts/VocabularyContext";
import { CATEGORIES } from "@/course/categories";
import { findById } from "@/course/lookup";
import { useVisitNumber } from "@/hooks/useVisitNumber";

const WordBrowser = lazyScreen("WordBrowser");

export default function WordListRoute(): ReactNode {
  const { id } = useLocalSearchParams();
  const visit = useVisitNumber();
  const scope = id === "all" ? id : findById(CATEGORIES, id);
  if (!scope) return <NotFound />;
  return (
    <VocabularyProvider>
      <WordBrowser key={visit} scope={scope} />
    </VocabularyProvider>
  );
}
