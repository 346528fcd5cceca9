import { uniq } from "es-toolkit";
import { constantFrom, string, tuple } from "fast-check";

import { PRONOUNS } from "@/constants/conjugation";
import { getById } from "@/course/lookup";
import { CELLS } from "@/course/verbs";
import type { Piece } from "@/rules/marks";
import { stressOf } from "@/rules/stress";
import { type Incorrect, judge } from "@/rules/verdict";
import type { Cell } from "@/types/content";
import type { TypingMode } from "@/types/progress";

import { forAll } from "./forAll";
import { SYLLABLES } from "./syllables";

const ACUTE = "\u0301";
const GRAVE = "\u0300";
const SPELLINGS = uniq(CELLS.map(({ form }) => form));

const cellOf = (spelling: string) => CELLS.find(({ form }) => form === spelling);
const plain = (form: string) => form.normalize("NFD").replace(ACUTE, "");
const withMark = (form: string, at: number, mark: string) =>
  (form.slice(0, at + 1) + mark + form.slice(at + 1)).normalize("NFC");
const bracketed = (form: string, at: number) =>
  `${form.slice(0, at)}[${form[at]}]${form.slice(at + 1)}`;
const drawn = (pieces: Piece[]) =>
  pieces.map(({ text, marked }) => (marked ? `[${text}]` : text)).join("");

/** The verdict in a line: its kind, its reason, and both spellings with their marked letters. */
function verdictOn(input: string, cell: Cell, mode: TypingMode = "conjugate") {
  const verdict = judge(input, cell, CELLS, mode);
  if (!verdict || verdict.kind === "correct") return verdict?.kind;
  const reason = verdict.kind === "almost" ? verdict.fault : verdict.mistake.kind;
  return `${verdict.kind} ${reason} ${drawn(verdict.typedPieces)} ${drawn(verdict.formPieces)}`;
}

const mistakeIn = (input: string, cell: Cell) =>
  (judge(input, cell, CELLS, "conjugate") as Incorrect).mistake;

test.each([
  ["hablé", "hablé", "correct"],
  ["hablé", " HABLÉ ", "correct"],
  ["hablé", `hable${ACUTE}`, "correct"],
  ["hablé", "yo hablé", "correct"],
  ["hablé", "hablé.", "correct"],
  ["hablé", "ha\u200Bblé", "correct"],
  ["habló", "el habló", "correct"],
  ["hablé", "hable", "almost missing habl[e] habl[é]"],
  ["hablé", "Yo hable", "almost missing habl[e] habl[é]"],
  ["hablé", "háble", "almost misplaced h[á]ble habl[é]"],
  ["hablé", "hablè", "almost wrongMark habl[è] habl[é]"],
  ["fue", "fué", "almost extra fu[é] fu[e]"],
  ["habló", "hablo", "almost missing habl[o] habl[ó]"],
  ["hablé", "hablaba", "incorrect otherTense habl[aba] habl[é]"],
  ["hablé", "hablaste", "incorrect otherPerson habl[aste] habl[é]"],
  ["hablé", "tú hablé", "incorrect pronoun hablé hablé"],
  ["hablé", "ablé", "incorrect letters ablé [h]ablé"],
  ["tuve", "tube", "incorrect letters tu[b]e tu[v]e"],
  ["tenía", "teñía", "incorrect letters te[ñ]ía te[n]ía"],
  ["hablé", "", undefined],
  ["hablé", "   ", undefined],
])("for %s, %j is %s", (form, typed, verdict) => {
  expect(verdictOn(typed, cellOf(form))).toBe(verdict);
});

describe("in all 360 cells", () => {
  const accented = CELLS.filter(({ form }) => form !== plain(form));
  const accentIn = (form: string) => form.search(/[áéíóú]/);
  const plainVowelsIn = (form: string) => [...form.matchAll(/[aeiouy]/g)].map(({ index }) => index);

  test("the form is correct in any case, spacing or Unicode form, and with its pronoun", () => {
    expect(CELLS).toHaveLength(360);
    for (const cell of CELLS) {
      const inputs = ["", ...PRONOUNS[cell.person]]
        .flatMap((pronoun) => [`${pronoun} ${cell.form}`, `\t${pronoun}\u00A0 ${cell.form} \n`])
        .flatMap((input) => [input, input.toUpperCase()])
        .flatMap((input) => ["NFC", "NFD", "NFKD"].map((form) => input.normalize(form)));
      expect(inputs.filter((input) => verdictOn(input, cell) !== "correct")).toEqual([]);
    }
  });

  test("a missing accent or a wrong mark is almost, at that letter", () => {
    for (const cell of accented) {
      const at = accentIn(cell.form);
      const slips = { missing: plain(cell.form), wrongMark: withMark(plain(cell.form), at, GRAVE) };
      for (const [fault, typed] of Object.entries(slips)) {
        expect(verdictOn(typed, cell)).toBe(
          `almost ${fault} ${bracketed(typed, at)} ${bracketed(cell.form, at)}`
        );
      }
    }
  });

  test("an accent added to any vowel is almost, at that letter", () => {
    for (const cell of CELLS) {
      for (const at of plainVowelsIn(cell.form)) {
        const typed = withMark(cell.form, at, ACUTE);
        expect(verdictOn(typed, cell)).toBe(
          `almost extra ${bracketed(typed, at)} ${bracketed(cell.form, at)}`
        );
      }
    }
  });

  test("a moved accent is almost, marked where it was put and where it belongs", () => {
    for (const cell of accented) {
      for (const at of plainVowelsIn(cell.form)) {
        const typed = withMark(plain(cell.form), at, ACUTE);
        expect(verdictOn(typed, cell)).toBe(
          `almost misplaced ${bracketed(typed, at)} ${bracketed(cell.form, accentIn(cell.form))}`
        );
      }
    }
  });

  test("no other spelling from the tables passes, and each is named for what it is", () => {
    const relation = (asked: Cell, other: Cell) => {
      if (other.verb !== asked.verb) return "otherVerb";
      if (other.tense === asked.tense) return "otherPerson";
      return other.person === asked.person ? "otherTense" : "otherBoth";
    };
    const isJudgedTruly = (typed: string, asked: Cell) => {
      const verdict = judge(typed, asked, CELLS, "conjugate");
      if (verdict.kind === "correct") return typed === asked.form;
      if (verdict.kind === "almost") return plain(typed) === plain(asked.form);
      const { mistake } = verdict;
      if (!("cell" in mistake)) return false;
      return mistake.cell.form === typed && mistake.kind === relation(asked, mistake.cell);
    };
    for (const cell of CELLS) {
      const misjudged = SPELLINGS.filter((typed) => !isJudgedTruly(typed, cell));
      expect(misjudged.map((typed) => `${typed} for ${cell.id}`)).toEqual([]);
    }
  });

  test("syllables, stress and rule equal the written table", () => {
    const written = Object.entries(SYLLABLES).flatMap(([rule, words]) =>
      words.match(/\S+/g).map((word) => `${word} ${rule}`)
    );
    const worked = SPELLINGS.map(stressOf).map(({ syllables, stressed, rule }) => {
      const word = syllables.map((text, index) => (index === stressed ? text.toUpperCase() : text));
      return `${word.join("-")} ${rule}`;
    });
    expect(worked.sort()).toEqual(written.sort());
  });

  test("any other text is judged without harm, and both spellings are shown whole", () => {
    const joined = (pieces: Piece[]) => pieces.map(({ text }) => text).join("");
    forAll(tuple(constantFrom(...CELLS), string({ unit: "binary" })), ([cell, noise]) => {
      const verdict = judge(`${cell.form}x${noise}`, cell, CELLS, "conjugate") as Incorrect;
      expect(verdict.kind).toBe("incorrect");
      expect(joined(verdict.typedPieces)).toBe(verdict.typed);
      expect(joined(verdict.formPieces)).toBe(cell.form);
    });
  });
});

describe("the reason for a wrong form", () => {
  // Each slip is what was typed, then what was asked.
  test.each([
    ["regularised", "tení/tuve teni/tuve dormo/duermo dormió/durmió haceré/haré decieron/dijeron"],
    [
      "regularised",
      "empezo/empiezo pedo/pido teno/tengo hazo/hago esto/estoy vía/veía semos/somos",
    ],
    ["stemChange", "duermimos/dormimos quieremos/queremos empiezó/empezó empiecé/empecé"],
    ["spelling", "empezé/empecé empeze/empecé hico/hizo hize/hice"],
    ["otherPerson", "fui/fue tuvo/tuve hable/hablaste"],
    ["otherTense", "queremos/querremos comimos/comemos comia/como"],
    ["otherBoth", "hablan/hablé pudo/puedo"],
    ["otherVerb", "soy/estoy era/iba ve/va"],
    ["letters", "comó/comió hablí/hablé dijieron/dijeron zomo/como viré/iré hablar/hablo yo/soy"],
  ])("is %s for %s", (kind, slips) => {
    for (const [typed, form] of slips.split(" ").map((slip) => slip.split("/"))) {
      expect([typed, mistakeIn(typed, cellOf(form)).kind]).toEqual([typed, kind]);
    }
  });

  test.each([
    ["hablaba", "hablar/preterito_el", "hablar/imperfecto_el"],
    ["hablamos", "hablar/preterito_yo", "hablar/preterito_nosotros"],
    ["fue", "ir/presente_el", "ir/preterito_el"],
  ])("takes %s, typed for %s, as the nearest cell: %s", (typed, askedId, id) => {
    expect(mistakeIn(typed, getById(CELLS, askedId))).toMatchObject({ cell: { id } });
  });
});

test("dictation accepts the pronoun of any cell that is spelled the same", () => {
  const cell = getById(CELLS, "hablar/imperfecto_yo");
  expect(verdictOn("ella hablaba", cell, "dictation")).toBe("correct");
  expect(verdictOn("tú hablaba", cell, "dictation")).toMatch(/^incorrect pronoun/);
  expect(verdictOn("ella hablaba", cell, "conjugate")).toMatch(/^incorrect pronoun/);
});
