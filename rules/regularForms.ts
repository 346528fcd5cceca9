import { PERSONS } from "@/constants/conjugation";
import type { Cell, Tense } from "@/types/content";

const ER_ENDINGS: Record<Tense, string[]> = {
  presente: ["o", "es", "e", "emos", "éis", "en"],
  preterito: ["í", "iste", "ió", "imos", "isteis", "ieron"],
  imperfecto: ["ía", "ías", "ía", "íamos", "íais", "ían"],
  futuro: ["eré", "erás", "erá", "eremos", "eréis", "erán"],
};

const ENDINGS: Record<string, Record<Tense, string[]>> = {
  ar: {
    presente: ["o", "as", "a", "amos", "áis", "an"],
    preterito: ["é", "aste", "ó", "amos", "asteis", "aron"],
    imperfecto: ["aba", "abas", "aba", "ábamos", "abais", "aban"],
    futuro: ["aré", "arás", "ará", "aremos", "aréis", "arán"],
  },
  er: ER_ENDINGS,
  ir: {
    ...ER_ENDINGS,
    presente: ["o", "es", "e", "imos", "ís", "en"],
    futuro: ["iré", "irás", "irá", "iremos", "iréis", "irán"],
  },
};

/** What the cell would hold if its verb were regular: tení for tuve. */
export function regularForm(
  { verb, tense, person }: Cell,
  stem: string = verb.infinitive.slice(0, -2)
): string {
  return stem + ENDINGS[verb.infinitive.slice(-2)][tense][PERSONS.indexOf(person)];
}
