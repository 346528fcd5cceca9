import type { DeckCard } from "./deck";
import type { Grade } from "./scheduling";

export const REVIEW_ROUND_SIZE = 20;

export type ReviewRound = {
  /** The cards as they were when the round began. */
  cards: DeckCard[];
  grades: Grade[];
  /** Runs on past the last card, through those graded Again. */
  position: number;
  flipped: boolean;
};

export type ReviewAction =
  | { type: "flip" }
  | { type: "grade"; grade: Grade }
  | { type: "pass" }
  | { type: "changeLast" };

export function startReview(due: DeckCard[]): ReviewRound {
  const oldestFirst = [...due].sort((one, other) => one.card.dueAt - other.card.dueAt);
  return {
    cards: oldestFirst.slice(0, REVIEW_ROUND_SIZE),
    grades: [],
    position: 0,
    flipped: false,
  };
}

export function lapsedCards({ cards, grades }: ReviewRound): DeckCard[] {
  return cards.filter((_card, index) => grades[index] === "again");
}

/** Every card, and then a second look at each one graded Again. */
export function reviewQueue(round: ReviewRound): DeckCard[] {
  return [...round.cards, ...lapsedCards(round)];
}

/** Only the card just left can be graded again. */
export function canChangeLast({ grades, position }: ReviewRound): boolean {
  return position > 0 && position === grades.length;
}

export function reviewReducer(round: ReviewRound, action: ReviewAction): ReviewRound {
  const advanced = { ...round, position: round.position + 1, flipped: false };
  switch (action.type) {
    case "flip":
      return { ...round, flipped: !round.flipped };
    case "grade":
      if (!round.flipped) return round;
      return { ...advanced, grades: [...round.grades.slice(0, round.position), action.grade] };
    case "pass":
      return round.flipped ? advanced : round;
    case "changeLast":
      return canChangeLast(round)
        ? { ...round, position: round.position - 1, flipped: true }
        : round;
  }
}
