import type { Changes, Progress, ReviewCard } from "@/types/progress";

import type { Activity } from "./activity";
import { POINTS } from "./points";
import { type Grade, newCard, schedule } from "./scheduling";

export type DeckCard = { wordId: string; card: ReviewCard };

/** A word that already has a card keeps it. */
export function addCards(wordIds: string[]): (progress: Progress, now: Date) => Changes {
  return ({ cards }, now) => ({
    cards: Object.fromEntries(wordIds.filter((id) => !cards[id]).map((id) => [id, newCard(now)])),
  });
}

export function dueBy(deck: DeckCard[], moment: Date): DeckCard[] {
  const limit = moment.getTime();
  return deck.filter(({ card }) => card.dueAt <= limit);
}

export function nextDueAt(deck: DeckCard[]): number {
  return Math.min(...deck.map(({ card }) => card.dueAt));
}

/** Replaces a mistaken grade: `card` is the card as it was before it, and nothing is paid again. */
export function regradeCard({ wordId, card }: DeckCard, grade: Grade): Activity {
  return (_progress, now) => ({
    kind: "review",
    refId: wordId,
    points: 0,
    changes: { cards: { [wordId]: schedule(card, grade, now) } },
  });
}

export function gradeCard(deckCard: DeckCard, grade: Grade): Activity {
  return (progress, now) => ({
    ...regradeCard(deckCard, grade)(progress, now),
    points: POINTS.reviewCard,
    correct: Number(grade !== "again"),
    total: 1,
  });
}
