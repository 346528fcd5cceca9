import { type ReactNode, useState } from "react";

import { SoundHint } from "@/components/audio/SoundHint";
import { Appear } from "@/components/ui/Appear";
import { Pager } from "@/components/ui/Pager";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { WordEntry } from "@/components/words/WordEntry";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { useKeys } from "@/hooks/useKeys";
import { addCards } from "@/rules/deck";
import type { ExerciseProps } from "@/types/exercise";

export function WordsStep({
  wordIds,
  onComplete,
  onFinish,
  finishLabel,
}: ExerciseProps & { wordIds: string[] }): ReactNode {
  const { strings } = usePreferences();
  const { byId } = useVocabulary();
  const { sideways } = useLayout();
  const store = useStore();
  const [position, setPosition] = useState(0);
  const last = position === wordIds.length - 1;
  const previous = (): void => setPosition(Math.max(0, position - 1));

  function next(): void {
    store.update(addCards([wordIds[position]]));
    if (!last) return setPosition(position + 1);
    onComplete?.();
    onFinish();
  }

  useKeys((key) =>
    key === "Enter" || key === "ArrowRight" ? next : key === "ArrowLeft" && previous
  );

  return (
    <Screen
      title={strings.lessons.steps.words}
      aside={strings.countOf(position + 1, wordIds.length)}
      progress={(position + 1) / wordIds.length}
      column={!sideways}
      phase={position}
      page={position}
      footer={
        <Pager
          first={position === 0}
          onPrevious={previous}
          next={{ label: last ? finishLabel : strings.next, onPress: next }}
        />
      }
    >
      <Appear style={{ marginTop: 8 }}>
        <WordEntry word={byId[wordIds[position]]} autoplay split={sideways} />
      </Appear>
      {!sideways && (
        <>
          <Text size="caption" tone="muted" centred>
            {strings.lessons.wordsJoinReview}
          </Text>
          {position === 0 && <SoundHint />}
        </>
      )}
    </Screen>
  );
}
