import type { Person, Tense } from "@/types/content";
import type { TypingMode } from "@/types/progress";

export const TYPING_MODES: TypingMode[] = ["conjugate", "dictation"];
export const TENSES: Tense[] = ["presente", "preterito", "imperfecto", "futuro"];
export const PERSONS: Person[] = ["yo", "tu", "el", "nosotros", "vosotros", "ellos"];

export const TENSE_NAMES: Record<Tense, string> = {
  presente: "presente",
  preterito: "pretérito",
  imperfecto: "imperfecto",
  futuro: "futuro",
};

export const SHORT_TENSE_NAMES: Record<Tense, string> = {
  presente: "pres.",
  preterito: "pret.",
  imperfecto: "imp.",
  futuro: "fut.",
};

/** Every subject that a person takes. The first one names it. */
export const PRONOUNS: Record<Person, string[]> = {
  yo: ["yo"],
  tu: ["tú"],
  el: ["él", "ella", "usted"],
  nosotros: ["nosotros", "nosotras"],
  vosotros: ["vosotros", "vosotras"],
  ellos: ["ellos", "ellas", "ustedes"],
};

export const PERSON_LABELS: Record<Person, string> = {
  yo: "yo",
  tu: "tú",
  el: "él, ella, usted",
  nosotros: "nosotros",
  vosotros: "vosotros",
  ellos: "ellos, ustedes",
};
