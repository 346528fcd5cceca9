import { type ReactNode, useState } from "react";

import { SoundHint } from "@/components/audio/SoundHint";
import { Box, Card } from "@/components/ui/Box";
import { Button, TextButton } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { useDates } from "@/hooks/useDates";
import { useOnBlur } from "@/hooks/useOnBlur";
import { useNow, useProgress } from "@/hooks/useProgress";
import { addCards } from "@/rules/deck";
import { isMastered } from "@/rules/scheduling";
import type { Word } from "@/types/content";
import type { ReviewCard, Table } from "@/types/progress";

import { WordEntry } from "./WordEntry";

function CardState({ card, onRemove }: { card: ReviewCard; onRemove: () => void }): ReactNode {
  const { words } = usePreferences().strings;
  const { textScale, sideways } = useLayout();
  const dates = useDates();
  const now = useNow();
  const mastered = isMastered(card);
  return (
    <Card wrap style={sideways && { padding: 0 }}>
      <Icon name={mastered ? "correct" : "cards"} tone={mastered ? "correct" : "accent"} />
      <Box style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale }}>
        <Text strong>{mastered ? words.mastered : words.inReview}</Text>
        <Text size="small" tone="muted">
          {card.dueAt <= now.getTime() ? words.dueNow : words.dueAt(dates.when(card.dueAt, now))}
        </Text>
      </Box>
      <TextButton label={words.remove} onPress={onRemove} />
    </Card>
  );
}

export function WordDetail({ word }: { word: Word }): ReactNode {
  const { strings } = usePreferences();
  const { sideways } = useLayout();
  const store = useStore();
  const card = useProgress("cards")[word.id];
  // A card removed by a slip of the thumb comes back with its history, until the page is left.
  const [removed, setRemoved] = useState<Table<ReviewCard>>({});
  useOnBlur(() => setRemoved({}));

  function remove(): void {
    setRemoved({ ...removed, [word.id]: card });
    store.update(() => ({ cards: { [word.id]: null } }));
  }

  function add(): void {
    store.update(
      removed[word.id] ? () => ({ cards: { [word.id]: removed[word.id] } }) : addCards([word.id])
    );
  }

  const review = card ? (
    <CardState card={card} onRemove={remove} />
  ) : (
    <Button icon="add" label={strings.words.addToReview} onPress={add} />
  );

  return (
    <>
      <WordEntry word={word} low={sideways}>
        {review}
      </WordEntry>
      {!sideways && review}
      <SoundHint />
    </>
  );
}
