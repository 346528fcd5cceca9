import type { Vocabulary, Word } from "@/types/content";

import { deal, type Random } from "./random";
import { fold } from "./text";
import { sensesOf } from "./words";

/** Folded and between spaces, so that one phrase includes another only as whole words. */
function phrase(text: string): string {
  return ` ${fold(text)} `;
}

/** Hotel means hotel: asking for its meaning gives the answer away. */
export function explainsItself(word: Word): boolean {
  const headword = phrase(word.headword);
  return sensesOf(word).some((sense) => phrase(sense).includes(headword));
}

/** What a spelling is called and how it is explained, in both languages and in all its senses. */
type Profile = { ids: string[]; synonymIds: string[]; names: string[]; text: string };

const profiles = new WeakMap<Word, Profile>();

function profileOf({ words, synonyms }: Vocabulary, word: Word): Profile {
  let profile = profiles.get(word);
  if (!profile) {
    // Nothing on screen says which tiempo is meant, so "climate" must not be offered for either.
    const entries = words.filter(({ headword }) => headword === word.headword);
    const ids = entries.map(({ id }) => id);
    const meanings = entries.flatMap(({ definitionEs, glossEn }) => [definitionEs, glossEn]);
    profile = {
      ids,
      synonymIds: ids.flatMap((id) => synonyms.filter((group) => group.includes(id)).flat()),
      names: [word.headword, ...entries.flatMap(sensesOf)].map(phrase),
      text: [word.headword, ...meanings].map(phrase).join("|"),
    };
    profiles.set(word, profile);
  }
  return profile;
}

/** Whether a fair learner could take the meaning of one word for the other's, in either language. */
export function couldBeConfused(vocabulary: Vocabulary, one: Word, other: Word): boolean {
  const first = profileOf(vocabulary, one);
  const second = profileOf(vocabulary, other);
  return (
    first.synonymIds.some((id) => second.ids.includes(id)) ||
    first.names.some((name) => second.text.includes(name)) ||
    second.names.some((name) => first.text.includes(name))
  );
}

const VERB_PHRASE = /^(?:no )?\S*[aei]r(?:se|lo)? /;

/** What shows in both a word and its meaning: the only plural among the options needs no Spanish. */
function shapeOf({ categoryId, gender, headword, plural, wordType }: Word): string {
  if (plural) return "plural";
  if (gender === "mf") return "person";
  if (categoryId === "question_words") return "question";
  return wordType === "expr" && VERB_PHRASE.test(headword) ? "verbPhrase" : "plain";
}

/** Neighbours of the same shape come first, since they make the most plausible wrong answers. */
function* candidatesFor(vocabulary: Vocabulary, word: Word, random: Random): Generator<Word> {
  const shape = shapeOf(word);
  const sameType = ({ wordType }: Word): boolean => wordType === word.wordType;
  const sameShape = (other: Word): boolean => sameType(other) && shapeOf(other) === shape;
  yield* deal(vocabulary.byCategory[word.categoryId].filter(sameShape), random);
  yield* deal(vocabulary.words.filter(sameShape), random);
  yield* deal(vocabulary.words.filter(sameType), random);
}

/** `word`, followed by others of its type that cannot be confused with it or with each other. */
export function withRivals(
  vocabulary: Vocabulary,
  word: Word,
  count: number,
  random: Random
): Word[] {
  const chosen = [word];
  for (const rival of candidatesFor(vocabulary, word, random)) {
    if (explainsItself(rival)) continue;
    if (!chosen.some((taken) => couldBeConfused(vocabulary, taken, rival))) chosen.push(rival);
    if (chosen.length === count) break;
  }
  return chosen;
}
