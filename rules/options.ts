import type { Vocabulary, Word } from "@/types/content";

import { deal, type Random } from "./random";
import { fold } from "./text";
import { sensesOf } from "./words";

/** Hotel means hotel: asking for its meaning gives the answer away. */
export function explainsItself(word: Word): boolean {
  return mentions(word.glossEn, word);
}

function mentions(text: string, { headword }: Word): boolean {
  return ` ${fold(text)} `.includes(` ${fold(headword)} `);
}

/** Whether a fair learner could take the meaning of one word for the other's, in either language. */
export function couldBeConfused({ synonyms }: Vocabulary, one: Word, other: Word): boolean {
  const senses = sensesOf(one);
  return (
    one.headword === other.headword ||
    sensesOf(other).some((sense) => senses.includes(sense)) ||
    mentions(one.definitionEs, other) ||
    mentions(other.definitionEs, one) ||
    synonyms.some((group) => group.includes(one.id) && group.includes(other.id))
  );
}

/**
 * `word`, followed by others of its type that cannot be confused with it or with each other.
 * Its own category comes first, since neighbours make the most plausible wrong answers.
 */
export function withRivals(
  vocabulary: Vocabulary,
  word: Word,
  count: number,
  random: Random
): Word[] {
  const chosen = [word];
  for (const source of [vocabulary.byCategory[word.categoryId], vocabulary.words]) {
    const sameType = source.filter(({ wordType }) => wordType === word.wordType);
    for (const rival of deal(sameType, random)) {
      if (explainsItself(rival)) continue;
      if (!chosen.some((taken) => couldBeConfused(vocabulary, taken, rival))) chosen.push(rival);
      if (chosen.length === count) return chosen;
    }
  }
  return chosen;
}
