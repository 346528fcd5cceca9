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

/** True for empezé and hico: the soft sound of empezar and hacer, with the wrong letter. */
function swapsCAndZ(typed: string, form: string): boolean {
  return /z|c[ei]/.test(form) && typed.replaceAll("z", "c") === form.replaceAll("z", "c");
}

/** The likeliest reason for a wrong form. `typed` is tidy and is more than an accent away. */
export function diagnose(typed: string, asked: Cell, cells: Cell[]): Mistake {
  const plain = withoutAccents(typed);
  const resembles = (form: string): boolean => withoutAccents(form) === plain;
  const near = cells.filter(({ verb, form }) => verb.id === asked.verb.id && resembles(form));
  const exact = near.filter(({ form }) => form === typed);
  const otherCell = asOtherCell(asked, exact.length > 0 ? exact : near);
  if (otherCell) return otherCell;

  const otherVerb = cells.find(({ form }) => form === typed);
  if (otherVerb) return { kind: "otherVerb", cell: otherVerb };
  if (swapsCAndZ(plain, withoutAccents(asked.form))) return { kind: "spelling" };
  if (resembles(regularForm(asked))) return { kind: "regularised" };

  const stressedStem = asked.verb.forms.presente[PERSONS.indexOf("el")].slice(0, -1);
  const keepsItsStem = asked.form === regularForm(asked);
  if (keepsItsStem && resembles(regularForm(asked, stressedStem))) return { kind: "stemChange" };
  return { kind: "letters" };
}
