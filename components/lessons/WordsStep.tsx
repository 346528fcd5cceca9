import { type ReactNode, useState } from "react";

import { SoundHint } from "@/components/audio/SoundHint";
import { ActionCard } from "@/components/ui/ActionCard";
import { Appear } from "@/components/ui/Appear";
import { Button, ButtonRow } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { WordEntry } from "@/components/words/WordEntry";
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
      column
      phase={position}
      page={position}
      footer={
        <ActionCard>
          <ButtonRow>
            <Button
              look="onCard"
              label={strings.previous}
              disabled={position === 0}
              onPress={previous}
            />
            <Button label={last ? finishLabel : strings.next} onPress={next} />
          </ButtonRow>
        </ActionCard>
      }
    >
      <Appear style={{ marginTop: 8 }}>
        <WordEntry word={byId[wordIds[position]]} autoplay />
      </Appear>
      <Text size="caption" tone="muted" centred>
        {strings.lessons.wordsJoinReview}
      </Text>
      {position === 0 && <SoundHint />}
    </Screen>
  );
}
