/** A round in which each item is answered, shown its feedback, and then left behind. */
export type Turns<Answer> = { position: number; answers: Answer[] };

export type TurnAction<Answer> = { type: "answer"; answer: Answer } | { type: "next" };

/** Returns the same object when the action is out of turn, as the second half of a double tap is. */
export function turnsReducer<Answer>(
  turns: Turns<Answer>,
  action: TurnAction<Answer>
): Turns<Answer> {
  const answered = turns.answers.length > turns.position;
  if (action.type === "next") return answered ? { ...turns, position: turns.position + 1 } : turns;
  return answered ? turns : { ...turns, answers: [...turns.answers, action.answer] };
}
