import type { ReactNode } from "react";

import { Review } from "@/components/review/Review";
import { VocabularyProvider } from "@/contexts/VocabularyContext";

export default function ReviewRoute(): ReactNode {
  return (
    <VocabularyProvider>
      <Review />
    </VocabularyProvider>
  );
}
