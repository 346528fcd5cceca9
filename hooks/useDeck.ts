import { deckOf } from "@/course/lessons";
import { type DeckCard, dueBy } from "@/rules/deck";

import { useNow, useProgress } from "./useProgress";

export function useDeck(): { deck: DeckCard[]; due: DeckCard[]; now: Date } {
  const cards = useProgress("cards");
  const now = useNow();
  const deck = deckOf(cards);
  return { deck, due: dueBy(deck, now), now };
}
