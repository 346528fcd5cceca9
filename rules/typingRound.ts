import type { Cell } from "@/types/content";
import type { FormRecord, Table } from "@/types/progress";

import { cellsAt } from "./mastery";
import { type Random, shuffle } from "./random";
import type { Verdict } from "./verdict";

export const TYPING_ROUND_SIZE = 10;
const MISSES_PER_ROUND = 5;

export type RoundPlan = { pool: Cell[]; size: number; first?: Cell };

/** Missed forms get up to half the round, then come those not yet mastered. A small pool repeats. */
export function pickCells(
  { pool, size, first }: RoundPlan,
  forms: Table<FormRecord>,
  random: Random
): Cell[] {
  const opening = first ? [first] : [];
  const mixed = shuffle(pool, random);
  const mastered = new Set(cellsAt("mastered", mixed, forms));
  const byNeed = new Set([
    ...opening,
    ...cellsAt("missed", mixed, forms).slice(0, MISSES_PER_ROUND),
    ...mixed.filter((cell) => !mastered.has(cell)),
    ...mastered,
  ]);
  const chosen = [...opening, ...shuffle([...byNeed].slice(opening.length, size), random)];
  return Array.from({ length: size }, (_item, index) => chosen[index % chosen.length]);
}

export type TypingRound = { cells: Cell[]; answers: Verdict[] };

export function missedCells({ cells, answers }: TypingRound): Cell[] {
  const answered = cells.slice(0, answers.length);
  return [...new Set(answered.filter((_cell, index) => answers[index].kind !== "correct"))];
}

/** Whether the learner missed the cell, and so was shown it, earlier than `position`. */
export function missedBefore(
  { cells, answers }: TypingRound,
  cell: Cell,
  position: number
): boolean {
  return missedCells({ cells, answers: answers.slice(0, position) }).includes(cell);
}

/** Every form of the round, and then each missed one that the round has not already asked again. */
export function typingQueue(round: TypingRound): Cell[] {
  const { cells } = round;
  const returning = missedCells(round).filter(
    (cell) => !missedBefore(round, cell, cells.lastIndexOf(cell))
  );
  return [...cells, ...returning];
}
