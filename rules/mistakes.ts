import { PERSONS } from "@/constants/conjugation";
import type { Cell } from "@/types/content";

import { regularForm } from "./regularForms";
import { withoutAccents } from "./text";

export type Mistake =
  | { kind: "otherPerson" | "otherTense" | "otherBoth" | "otherVerb"; cell: Cell }
  | { kind: "pronoun"; pronoun: string }
  | { kind: "regularised" | "stemChange" | "spelling" | "letters" };

/** Of the cells that a spelling could be, the one nearest to what was asked. */
function asOtherCell(asked: Cell, matches: Cell[]): Mistake | undefined {
  const sameTense = matches.find(({ tense }) => tense === asked.tense);
  if (sameTense) return { kind: "otherPerson", cell: sameTense };
  const samePerson = matches.find(({ person }) => person === asked.person);
  if (samePerson) return { kind: "otherTense", cell: samePerson };
  return matches.length > 0 ? { kind: "otherBoth", cell: matches[0] } : undefined;
}

/** The sound that empezar, hacer and decir write sometimes with c and sometimes with z. */
const SOFT_SOUND = /z|c[eiéí]/;

/** Leaves accents and the choice of c or z aside, so that a second slip does not hide the first. */
function roughly(text: string): string {
  return withoutAccents(text).replaceAll("z", "c");
}

/** True for duermimos and empiecé: the stem of duerme and empieza, in a form that keeps its own. */
function changesStem(typed: string, asked: Cell): boolean {
  const { forms, infinitive } = asked.verb;
  const stem = forms.presente[PERSONS.indexOf("el")].slice(0, -1);
  return (
    // Es and va are other words altogether, not changed stems.
    stem[0] === infinitive[0] &&
    roughly(asked.form) === roughly(regularForm(asked)) &&
    roughly(typed) === roughly(regularForm(asked, stem))
  );
}

/** The likeliest reason for a wrong form. `typed` is tidy and is more than an accent away. */
export function diagnose(typed: string, asked: Cell, cells: Cell[]): Mistake {
  const ownCells = cells.filter(({ verb }) => verb.id === asked.verb.id);
  const isTyped = ({ form }: Cell): boolean => form === typed;
  const otherCell = asOtherCell(asked, ownCells.filter(isTyped));
  if (otherCell) return otherCell;

  const otherVerb = cells.find(isTyped);
  if (otherVerb) return { kind: "otherVerb", cell: otherVerb };
  if (roughly(typed) === roughly(asked.form)) {
    return { kind: SOFT_SOUND.test(asked.form) ? "spelling" : "letters" };
  }
  if (roughly(typed) === roughly(regularForm(asked))) return { kind: "regularised" };
  if (changesStem(typed, asked)) return { kind: "stemChange" };

  // This comes last because empezo, for empiezo, is a missed stem change and not a try at empezó.
  const butForAccent = ownCells.filter(({ form }) => withoutAccents(form) === typed);
  return asOtherCell(asked, butForAccent) ?? { kind: "letters" };
}
