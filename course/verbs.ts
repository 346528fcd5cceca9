import unrecognised from "@/assets/audio/verbs/unrecognised.json";
import lookalikes from "@/assets/content/lookalikes.json";
import comer from "@/assets/content/verbs/comer.json";
import decir from "@/assets/content/verbs/decir.json";
import dormir from "@/assets/content/verbs/dormir.json";
import empezar from "@/assets/content/verbs/empezar.json";
import estar from "@/assets/content/verbs/estar.json";
import hablar from "@/assets/content/verbs/hablar.json";
import hacer from "@/assets/content/verbs/hacer.json";
import ir from "@/assets/content/verbs/ir.json";
import pedir from "@/assets/content/verbs/pedir.json";
import poder from "@/assets/content/verbs/poder.json";
import querer from "@/assets/content/verbs/querer.json";
import ser from "@/assets/content/verbs/ser.json";
import tener from "@/assets/content/verbs/tener.json";
import ver from "@/assets/content/verbs/ver.json";
import vivir from "@/assets/content/verbs/vivir.json";
import { PERSONS, TENSES } from "@/constants/conjugation";
import type { Cell, Language, Lookalike, Person, Tense, Verb } from "@/types/content";
import type { TypingChoice } from "@/types/progress";

import { clipOf } from "./clips";

export const VERBS = [
  hablar,
  comer,
  vivir,
  empezar,
  dormir,
  pedir,
  ser,
  estar,
  ir,
  tener,
  hacer,
  poder,
  querer,
  decir,
  ver,
] as Verb[];
export const LOOKALIKES: Lookalike[] = lookalikes;

export function glossOf({ glossEs, glossEn }: Verb, language: Language): string {
  return language === "es" ? glossEs : glossEn;
}

export function cellId(verbId: string, tense: Tense, person: Person): string {
  return `${verbId}/${tense}_${person}`;
}

export const CELLS: Cell[] = VERBS.flatMap((verb) =>
  TENSES.flatMap((tense) =>
    PERSONS.map((person, index) => ({
      id: cellId(verb.id, tense, person),
      verb,
      tense,
      person,
      form: verb.forms[tense][index],
      irregularPart: verb.irregularParts[tense][index],
    }))
  )
);

export const EVERY_FORM: TypingChoice = {
  verbIds: VERBS.map(({ id }) => id),
  tenses: TENSES,
  vosotros: true,
  mode: "conjugate",
};

const UNRECOGNISED = new Set<string>(unrecognised);

/** The cells that a choice covers. Dictation leaves out the clips that failed their check. */
export function cellsOf(choice: Partial<TypingChoice>): Cell[] {
  const { verbIds, tenses, vosotros, mode } = { ...EVERY_FORM, ...choice };
  return CELLS.filter(
    (cell) =>
      verbIds.includes(cell.verb.id) &&
      tenses.includes(cell.tense) &&
      (vosotros || cell.person !== "vosotros") &&
      (mode === "conjugate" || !UNRECOGNISED.has(clipOf.cell(cell)))
  );
}
