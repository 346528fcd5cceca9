import { memoize } from "es-toolkit/function/memoize";

import { fold, tidy } from "@/rules/text";
import { sensesOf, withoutLead } from "@/rules/words";
import type { Word } from "@/types/content";

export const LONGEST_QUERY = 60;

/** A word's folded spellings: "|arbol|tree| tree" is its headword, its senses and its whole gloss. */
type Entry = { word: Word; spellings: string; englishFrom: number };

const entriesOf = memoize((words: Word[]): Entry[] =>
  words.map((word) => {
    const spanish = `|${fold(word.headword)}`;
    const spellings = `${spanish}|${sensesOf(word).join("|")}| ${fold(word.glossEn)}`;
    return { word, spellings, englishFrom: spanish.length };
  })
);

/** Exact matches, then prefixes, then the rest; within each, Spanish before English. */
export function searchWords(words: Word[], query: string): Word[] {
  const whole = fold(query.replaceAll("|", "/"));
  if (whole === "") return words;
  const bare = withoutLead(whole);
  // "a mano" is a headword and "a hand" has an article, so the query is tried both ways.
  const patterns = [
    ...new Set([`|${whole}|`, `|${bare}|`, `|${whole}`, `|${bare}`, ` ${bare}`, bare]),
  ];
  const asTyped = withoutLead(tidy(query));

  const ranks = patterns.map((): Word[][] => [[], []]);
  for (const { word, spellings, englishFrom } of entriesOf(words)) {
    if (!spellings.includes(bare)) continue;
    let best = 0;
    while (!spellings.includes(patterns[best])) best += 1;
    const rank = ranks[best][spellings.indexOf(patterns[best]) < englishFrom ? 0 : 1];
    // Someone who types papá with its accent wants it before papa.
    if (word.headword === asTyped) rank.unshift(word);
    else rank.push(word);
  }
  return ([] as Word[]).concat(...ranks.flat());
}

/** Folds the words ahead of time, so that the first keystroke is as quick as the rest. */
export function prepareSearch(words: Word[]): void {
  searchWords(words, "e");
}
