import type { Cell } from "@/types/content";
import type { FormRecord, Table } from "@/types/progress";

import type { Activity } from "./activity";
import { POINTS } from "./points";
import { ACCENTED_VOWEL } from "./stress";

const RUN_TO_MASTER = 3;

export const MASTERIES = ["new", "missed", "learning", "mastered"] as const;
export type Mastery = (typeof MASTERIES)[number];

export function masteryOf(record: FormRecord | undefined): Mastery {
  if (!record) return "new";
  if (record.run === 0) return "missed";
  return record.run < RUN_TO_MASTER ? "learning" : "mastered";
}

export function cellsAt(mastery: Mastery, cells: Cell[], forms: Table<FormRecord>): Cell[] {
  return cells.filter(({ id }) => masteryOf(forms[id]) === mastery);
}

/** A second try pays but proves little, having just been shown, so the form stays missed. */
export function typeForm(cell: Cell, correct: boolean, secondTry: boolean): Activity {
  return ({ forms }) => {
    const run = correct ? (forms[cell.id]?.run ?? 0) + 1 : 0;
    const record = { run, accented: ACCENTED_VOWEL.test(cell.form) };
    return {
      kind: "verbPractice",
      refId: cell.id,
      points: correct ? POINTS.typedForm : 0,
      correct: Number(correct),
      total: 1,
      changes: secondTry && correct ? {} : { forms: { [cell.id]: record } },
    };
  };
}
