import { fold, tidy } from "@/rules/text";
import { sensesOf, withoutLead } from "@/rules/words";
import type { Word } from "@/types/content";

export const LONGEST_QUERY = 60;

/** A word's folded spellings between bars, the headword first: "|arbol|tree|tree|". */
const keys = new WeakMap<Word, string>();

function keyOf(word: Word): string {
  let key = keys.get(word);
  if (key === undefined) {
    key = `|${[fold(word.headword), ...sensesOf(word), fold(word.glossEn)].join("|")}|`;
    keys.set(word, key);
  }
  return key;
}

/** Exact matches, then prefixes, then the rest. An empty query matches every word. */
export function searchWords(words: Word[], query: string): Word[] {
  const whole = fold(query.replaceAll("|", "/"));
  if (whole === "") return words;
  const bare = withoutLead(whole);
  // "a mano" is a headword and "a hand" has an article, so the query is tried both ways.
  const patterns = [`|${whole}|`, `|${bare}|`, `|${whole}`, `|${bare}`, ` ${bare}`, bare];
  const asTyped = withoutLead(tidy(query));

  const ranks = patterns.map((): Word[] => []);
  for (const word of words) {
    const key = keyOf(word);
    if (!key.includes(bare)) continue;
    const rank = ranks[patterns.findIndex((pattern) => key.includes(pattern))];
    // Someone who types papá with its accent wants it before papa.
    if (word.headword === asTyped) rank.unshift(word);
    else rank.push(word);
  }
  return ranks.flat();
}
