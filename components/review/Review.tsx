import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useDeck } from "@/hooks/useDeck";
import type { DeckCard } from "@/rules/deck";

import { ReviewOutlook } from "./ReviewOutlook";
import { ReviewRound } from "./ReviewRound";

export function Review(): ReactNode {
  const { strings } = usePreferences();
  const { due } = useDeck();
  const [{ cards, number }, setRound] = useState({ cards: due, number: 1 });
  const start = (next: DeckCard[]): void => setRound({ cards: next, number: number + 1 });

  return cards.length > 0 ? (
    <ReviewRound key={number} due={cards} onStart={start} />
  ) : (
    <Screen title={strings.places.review} closeTo="/practice" column stage="low">
      <ReviewOutlook hero onStart={start} />
      {due.length > 0 && <Button label={strings.review.start} onPress={() => start(due)} />}
    </Screen>
  );
}
