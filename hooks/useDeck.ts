import memoizeOne from "memoize-one";

import { deckOf } from "@/course/lessons";
import { type DeckCard, dueBy } from "@/rules/deck";
import { isMastered } from "@/rules/scheduling";

import { useNow, useProgress } from "./useProgress";

// Several parts of a screen ask, and a full deck is too long to go through for each of them.
const sharedDueBy = memoizeOne(dueBy);
const countMastered = memoizeOne(
  (deck: DeckCard[]): number => deck.filter(({ card }) => isMastered(card)).length
);

export function useDeck(): { deck: DeckCard[]; due: DeckCard[]; mastered: number; now: Date } {
  const deck = deckOf(useProgress("cards"));
  const now = useNow();
  return { deck, due: sharedDueBy(deck, now), mastered: countMastered(deck), now };
}
