import { groupBy } from "es-toolkit";

import { VOCABULARY } from "@/course/vocabulary";
import type { Word } from "@/types/content";

import { breaking, says } from "./files";

const { words, byId, synonyms } = VOCABULARY;

function repeated(texts: string[]) {
  const groups = Object.values(groupBy(texts, (text) => text));
  return groups.filter((group) => group.length > 1).map(([text]) => text);
}

test("at least 200 words are adjectives", () => {
  expect(words.filter(({ wordType }) => wordType === "adj").length).toBeGreaterThanOrEqual(200);
});

test("a headword returns only in another sense, and no definition or example is used twice", () => {
  expect(repeated(words.map(({ headword, glossEn }) => `${headword}: ${glossEn}`))).toEqual([]);
  expect(repeated(words.map(({ definitionEs }) => definitionEs))).toEqual([]);
  const examples = words.flatMap((word) => word.examples);
  expect(repeated(examples.map(({ es }) => es.replace(/[[\]]/g, "")))).toEqual([]);
});

test("nouns, and only nouns, have a gender", () => {
  expect(breaking(words, (word) => (word.wordType === "noun") === "gender" in word)).toEqual([]);
});

test("a verb is an infinitive, glossed with to", () => {
  const verbs = words.filter(({ wordType }) => wordType === "verb");
  expect(breaking(verbs, ({ headword }) => /[aeií]r(?:se)?$/.test(headword))).toEqual([]);
  expect(breaking(verbs, ({ glossEn }) => glossEn.startsWith("to "))).toEqual([]);
});

test("no definition uses its headword", () => {
  expect(breaking(words, (word) => !says(word.definitionEs, word.headword))).toEqual([]);
});

test("the first example marks the headword as written, and has it nowhere else", () => {
  const broken = breaking(words, ({ examples, headword }) => {
    const [before, blank, after, ...more] = examples[0].es.toLowerCase().split(/[[\]]/);
    const rest = `${before} blank ${after}`;
    return blank === headword.toLowerCase() && more.length === 0 && !says(rest, headword);
  });
  expect(broken).toEqual([]);
});

test("synonym groups and distractors name words of the course", () => {
  const ids = [...synonyms.flat(), ...words.flatMap(({ distractors }) => distractors)];
  expect(ids.filter((id) => !byId[id])).toEqual([]);
});

// A distractor may share a synonym group with its word: the sentence rules it out.
describe("the distractors of a blank", () => {
  const disagreeing = (agrees: (word: Word, distractor: Word) => boolean) =>
    breaking(words, (word) => word.distractors.every((id) => agrees(word, byId[id])));

  test("are other words of the same type", () => {
    expect(disagreeing((word, other) => word.headword !== other.headword)).toEqual([]);
    expect(disagreeing((word, other) => word.wordType === other.wordType)).toEqual([]);
  });

  test("have the same number", () => {
    expect(disagreeing((word, other) => word.plural === other.plural)).toEqual([]);
  });

  test("never mix masculine with feminine, though either goes with a noun of both genders", () => {
    const broken = breaking(words, (word) => {
      const genders = [word.id, ...word.distractors].map((id) => byId[id].gender);
      return !(genders.includes("m") && genders.includes("f"));
    });
    expect(broken).toEqual([]);
  });

  test("take el if the word does, as agua does; a bare noun such as internet asks nothing", () => {
    const takesEl = ({ article }: Word) => article === "el";
    expect(disagreeing((word, other) => takesEl(word) === takesEl(other))).toEqual([]);
  });
});
