import type { ReactNode } from "react";

import { WordBrowser } from "@/components/words/WordBrowser";
import { VocabularyProvider } from "@/contexts/VocabularyContext";

export default function VocabularyRoute(): ReactNode {
  return (
    <VocabularyProvider>
      <WordBrowser scope="categories" />
    </VocabularyProvider>
  );
}
