import type { Vocabulary, Word, WordType } from "@/types/content";

import { explainsItself, withRivals } from "./options";
import { type Random, shuffle } from "./random";

const OPTION_COUNT = 4;
const OPEN_TYPES: WordType[] = ["noun", "verb", "adj", "adv"];
const CLOSED_TYPES: WordType[] = ["prep", "conj", "pron", "adv"];

/** A question holds words, not text, so that a seed asks the same thing in either language. */
type Asked<Type, Option> = { type: Type; word: Word; options: Option[]; answerIndex: number };

/** `match` goes from a word to its meaning, and `recall` the other way. */
export type WordQuestion = Asked<"match" | "recall" | "complete", Word>;
export type Question = WordQuestion | Asked<"wordType", WordType>;
export type QuestionType = Question["type"];

function hasClearType({ typeArguable, headword, wordType }: Word): boolean {
  return !typeArguable && !headword.includes(" ") && wordType !== "expr" && wordType !== "interj";
}

export function questionTypesFor(word: Word): QuestionType[] {
  const types: QuestionType[] = ["complete"];
  if (!explainsItself(word)) types.push("match", "recall");
  if (hasClearType(word)) types.push("wordType");
  return types;
}

export function makeWordQuestion(
  vocabulary: Vocabulary,
  word: Word,
  type: WordQuestion["type"],
  random: Random
): WordQuestion {
  const words =
    type === "complete"
      ? [word, ...word.distractors.map((id) => vocabulary.byId[id])]
      : withRivals(vocabulary, word, OPTION_COUNT, random);
  const options = shuffle(words, random);
  return { type, word, options, answerIndex: options.indexOf(word) };
}

export function makeQuestion(
  vocabulary: Vocabulary,
  word: Word,
  type: QuestionType,
  random: Random
): Question {
  if (type !== "wordType") return makeWordQuestion(vocabulary, word, type, random);
  const options = shuffle(OPEN_TYPES.includes(word.wordType) ? OPEN_TYPES : CLOSED_TYPES, random);
  return { type, word, options, answerIndex: options.indexOf(word.wordType) };
}
