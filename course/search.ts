import { fold, tidy } from "@/rules/text";
import { sensesOf, withoutLead } from "@/rules/words";
import type { Word } from "@/types/content";

export const LONGEST_QUERY = 60;

/** A word's folded spellings: "|arbol|" and "|tree| tree", the whole gloss after its senses. */
type Keys = { spanish: string; english: string };

const keys = new WeakMap<Word, Keys>();

function keysOf(word: Word): Keys {
  let found = keys.get(word);
  if (!found) {
    const english = `|${sensesOf(word).join("|")}| ${fold(word.glossEn)}`;
    found = { spanish: `|${fold(word.headword)}|`, english };
    keys.set(word, found);
  }
  return found;
}

/** Folds the words ahead of time, so that the first keystroke is as quick as the rest. */
export function prepareSearch(words: Word[]): void {
  words.forEach(keysOf);
}

/** Exact matches, then prefixes, then the rest; within each, Spanish before English. */
export function searchWords(words: Word[], query: string): Word[] {
  const whole = fold(query.replaceAll("|", "/"));
  if (whole === "") return words;
  const bare = withoutLead(whole);
  // "a mano" is a headword and "a hand" has an article, so the query is tried both ways.
  const patterns = [`|${whole}|`, `|${bare}|`, `|${whole}`, `|${bare}`, ` ${bare}`, bare];
  const asTyped = withoutLead(tidy(query));

  const ranks = patterns.map((): Word[][] => [[], []]);
  for (const word of words) {
    const { spanish, english } = keysOf(word);
    if (!spanish.includes(bare) && !english.includes(bare)) continue;
    const best = patterns.findIndex(
      (pattern) => spanish.includes(pattern) || english.includes(pattern)
    );
    const rank = ranks[best][spanish.includes(patterns[best]) ? 0 : 1];
    // Someone who types papá with its accent wants it before papa.
    if (word.headword === asTyped) rank.unshift(word);
    else rank.push(word);
  }
  return ranks.flat(2);
}
