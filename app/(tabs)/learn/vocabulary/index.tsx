import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { VocabularyProvider } from "@/contexts/VocabularyContext";

const WordBrowser = lazyScreen("WordBrowser");

export default function VocabularyRoute(): ReactNode {
  return (
    <VocabularyProvider>
      <WordBrowser scope="categories" />
    </VocabularyProvider>
  );
}
