import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { VocabularyProvider } from "@/contexts/VocabularyContext";

const Review = lazyScreen("Review");

export default function ReviewRoute(): ReactNode {
  return (
    <VocabularyProvider>
      <Review />
    </VocabularyProvider>
  );
}
