import { memoize } from "es-toolkit/function/memoize";

import { fold, tidy } from "@/rules/text";
import { sensesOf, withoutLead } from "@/rules/words";
import type { Word } from "@/types/content";

export const LONGEST_QUERY = 60;

/** A line for each word in one text, which is quick to scan, and the line of each character. */
type Index = { text: string; lineAt: Uint16Array };

function indexOf(lines: string[]): Index {
  const text = lines.join("\n");
  const lineAt = new Uint16Array(text.length);
  let start = 0;
  lines.forEach(({ length }, line) => lineAt.fill(line, start, (start += length + 1)));
  return { text, lineAt };
}

/** The folded headwords, as "|arbol|", then the senses with the whole gloss, as "|tree| tree". */
const indexesOf = memoize((words: Word[]): Index[] => [
  indexOf(words.map((word) => `|${fold(word.headword)}|`)),
  indexOf(words.map((word) => `|${sensesOf(word).join("|")}| ${fold(word.glossEn)}`)),
]);

/**
 * Exact matches, then prefixes, then the rest; within each, Spanish before English.
 * The search stops once it has the best `limit` words.
 */
export function searchWords(words: Word[], query: string, limit = words.length): Word[] {
  const whole = fold(query.replaceAll("|", "/"));
  if (whole === "") return words;
  const bare = withoutLead(whole);
  // "a mano" is a headword and "a hand" has an article, so the query is tried both ways.
  const patterns = new Set([`|${whole}|`, `|${bare}|`, `|${whole}`, `|${bare}`, ` ${bare}`, bare]);
  const asTyped = withoutLead(tidy(query));

  const seen = new Set<Word>();
  const ranks: Word[][] = [];
  for (const pattern of patterns) {
    for (const { text, lineAt } of indexesOf(words)) {
      const rank: Word[] = [];
      let place = -1;
      while (seen.size < limit && (place = text.indexOf(pattern, place + 1)) >= 0) {
        const word = words[lineAt[place]];
        if (seen.has(word)) continue;
        seen.add(word);
        // Someone who types papá with its accent wants it before papa.
        if (word.headword === asTyped) rank.unshift(word);
        else rank.push(word);
      }
      ranks.push(rank);
    }
  }
  return ranks.flat();
}

/** Folds the words ahead of time, so that the first keystroke is as quick as the rest. */
export function prepareSearch(words: Word[]): void {
  searchWords(words, "e");
}
