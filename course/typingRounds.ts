import { PERSONS, TYPING_MODES } from "@/constants/conjugation";
import { type RoundPlan, TYPING_ROUND_SIZE } from "@/rules/typingRound";
import type { TypingChoice, TypingMode } from "@/types/progress";

import { cellsOf } from "./verbs";

type Address = Partial<Record<"verb" | "tense" | "person" | "mode", unknown>>;

/**
 * The round that an address asks for, or none if it names something unknown. With no verb and no
 * tense it is a round of the learner's remembered choice.
 */
export function roundAt(
  address: Address,
  remembered: TypingChoice
): { plan: RoundPlan; mode: TypingMode } | undefined {
  const { verb, tense, person } = address;
  const choice: Partial<TypingChoice> = verb || tense ? {} : remembered;
  const mode = TYPING_MODES.find((known) => known === address.mode) ?? choice.mode ?? "conjugate";
  const pool = cellsOf({
    ...choice,
    mode,
    vosotros: remembered.vosotros || person === "vosotros",
  }).filter((cell) => (!verb || cell.verb.id === verb) && (!tense || cell.tense === tense));
  const first = pool.find((cell) => cell.person === person);
  if (pool.length === 0 || (person && !PERSONS.some((known) => known === person))) return undefined;
  return { mode, plan: { pool, first, size: TYPING_ROUND_SIZE } };
}
