import memoizeOne from "memoize-one";

import lessons from "@/assets/content/lessons.json";
import units from "@/assets/content/units.json";
import type { DeckCard } from "@/rules/deck";
import { wordIdsOf } from "@/rules/lessons";
import type { Lesson, Unit } from "@/types/content";
import type { ReviewCard, Table } from "@/types/progress";

export const LESSONS = lessons as Lesson[];
export const UNITS = units as Unit[];

export function lessonsOf(unit: Unit): Lesson[] {
  return LESSONS.filter(({ unitId }) => unitId === unit.id);
}

/** Every word is taught once, so the lessons list them all without loading the vocabulary. */
export const WORD_IDS = LESSONS.flatMap(wordIdsOf);

/** The learner's cards in course order. A card whose word has left the course stays stored, unseen. */
export const deckOf = memoizeOne((cards: Table<ReviewCard>): DeckCard[] => {
  const deck: DeckCard[] = [];
  for (const wordId of WORD_IDS) {
    const card = cards[wordId];
    if (card) deck.push({ wordId, card });
  }
  return deck;
});
