import type { ReactNode } from "react";

import { useRecord } from "@/hooks/useRecord";
import { readGuide } from "@/rules/grammar";
import type { Article } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

import { ArticlePage } from "./ArticlePage";

export function Guide({
  guide,
  onComplete,
  onFinish,
  finishLabel,
}: ExerciseProps & { guide: Article }): ReactNode {
  const record = useRecord();

  function finish(): void {
    record(readGuide(guide.id));
    onComplete?.();
    onFinish();
  }

  return (
    <ArticlePage
      article={guide}
      backTo="/learn/verbs"
      action={{ label: finishLabel, onPress: finish }}
    />
  );
}
