import diff from "fast-diff";

import { PERSONS, PRONOUNS } from "@/constants/conjugation";
import type { Cell, Person } from "@/types/content";
import type { TypingMode } from "@/types/progress";

import type { Piece } from "./marks";
import { diagnose, type Mistake } from "./mistakes";
import { ACCENTED_VOWEL } from "./stress";
import { tidy, withoutAccents } from "./text";

export const LONGEST_ANSWER = 40;

export type AccentFault = "missing" | "extra" | "misplaced" | "wrongMark";

/** What was typed and the right form, each with the letters at fault marked. */
type Comparison = { typed: string; typedPieces: Piece[]; formPieces: Piece[] };

export type Almost = Comparison & { kind: "almost"; fault: AccentFault };
export type Incorrect = Comparison & { kind: "incorrect"; mistake: Mistake };
export type Verdict = { kind: "correct" } | Almost | Incorrect;

function personOf(pronoun: string): Person | undefined {
  const plain = withoutAccents(pronoun);
  return PERSONS.find((person) => PRONOUNS[person].map(withoutAccents).includes(plain));
}

function accentFault(typed: string, form: string, accentAt: number): AccentFault {
  if (typed === withoutAccents(typed)) return "missing";
  if (accentAt === -1 || typed[accentAt] === form[accentAt]) return "extra";
  return typed[accentAt] === withoutAccents(form)[accentAt] ? "misplaced" : "wrongMark";
}

function almost(typed: string, form: string): Almost {
  const accentAt = form.search(ACCENTED_VOWEL);
  const fault = accentFault(typed, form, accentAt);
  // A misplaced accent is at fault where it was put, and is shown where it belongs.
  const piecesOf = (word: string, other: string): Piece[] =>
    [...word].map((text, index) => ({
      text,
      marked: text !== other[index] && (fault !== "misplaced" || text !== withoutAccents(text)),
    }));
  return {
    kind: "almost",
    fault,
    typed,
    typedPieces: piecesOf(typed, form),
    formPieces: piecesOf(form, typed),
  };
}

function incorrect(typed: string, form: string, mistake: Mistake): Incorrect {
  const edits = diff(typed, form, undefined, true);
  const piecesWithout = (leftOut: number): Piece[] =>
    edits
      .filter(([edit]) => edit !== leftOut)
      .map(([edit, text]) => ({ text, marked: edit !== diff.EQUAL }));
  return {
    kind: "incorrect",
    mistake,
    typed,
    typedPieces: piecesWithout(diff.INSERT),
    formPieces: piecesWithout(diff.DELETE),
  };
}

/** Grades a typed form, with or without its pronoun. An empty answer gets no verdict. */
export function judge(
  input: string,
  asked: Cell,
  cells: Cell[],
  mode: TypingMode
): Verdict | undefined {
  const answer = tidy(input);
  if (answer === "") return undefined;

  const [pronoun, ...rest] = answer.split(" ");
  const person = rest.length > 0 ? personOf(pronoun) : undefined;
  const typed = person ? rest.join(" ") : answer;
  if (withoutAccents(typed) !== withoutAccents(asked.form)) {
    return incorrect(typed, asked.form, diagnose(typed, asked, cells));
  }

  // The ear cannot tell yo hablaba from él hablaba.
  const accepted = mode === "dictation" ? cells.filter(({ form }) => form === asked.form) : [asked];
  if (person && !accepted.some((cell) => cell.person === person)) {
    return incorrect(typed, asked.form, { kind: "pronoun", pronoun });
  }
  return typed === asked.form ? { kind: "correct" } : almost(typed, asked.form);
}
