import { deckOf } from "@/course/lessons";
import { type DeckCard, dueBy } from "@/rules/deck";
import { isMastered } from "@/rules/scheduling";

import { useNow, useProgress } from "./useProgress";

export function useDeck(): { deck: DeckCard[]; due: DeckCard[]; mastered: number; now: Date } {
  const cards = useProgress("cards");
  const now = useNow();
  const deck = deckOf(cards);
  const mastered = deck.filter(({ card }) => isMastered(card)).length;
  return { deck, due: dueBy(deck, now), mastered, now };
}
