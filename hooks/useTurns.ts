import { type Turns, turnsReducer } from "@/rules/turns";

import { useRound } from "./useRound";

export type TurnControl<Answer> = Turns<Answer> & {
  /** Gives every answer so far, or nothing if this item was already answered. */
  answer: (answer: Answer) => Answer[] | undefined;
  next: () => void;
};

export function useTurns<Answer>(earlier: Answer[]): TurnControl<Answer> {
  const [turns, advance] = useRound<Turns<Answer>>(() => ({
    position: earlier.length,
    answers: earlier,
  }));
  return {
    ...turns,
    answer: (answer) =>
      advance((state) => turnsReducer(state, { type: "answer", answer }))?.answers,
    next: () => advance((state) => turnsReducer(state, { type: "next" })),
  };
}
