import { type ReactNode, useState } from "react";

import { useStore } from "@/contexts/ProgressContext";
import { freshSeed } from "@/device/seed";
import { seededRandom } from "@/rules/random";
import { pickCells, type RoundPlan } from "@/rules/typingRound";
import type { Cell } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";
import type { TypingMode } from "@/types/progress";

import { TypingRound } from "./TypingRound";

/** A round of typing, and then as many more as the learner asks for from its summary. */
export function Typing({
  plan,
  ...props
}: ExerciseProps & { plan: RoundPlan; mode: TypingMode }): ReactNode {
  const store = useStore();
  const pick = (from: RoundPlan): Cell[] =>
    pickCells(from, store.getSnapshot().progress.forms, seededRandom(freshSeed()));
  const [{ cells, number }, setRound] = useState(() => ({ cells: pick(plan), number: 1 }));

  function goAgain(misses: Cell[]): void {
    const next =
      misses.length > 0 ? { pool: misses, size: misses.length } : { ...plan, first: undefined };
    setRound({ cells: pick(next), number: number + 1 });
  }

  return <TypingRound key={number} cells={cells} onAgain={goAgain} {...props} />;
}
