import type { Language, Vocabulary, Word } from "@/types/content";

import { fold } from "./text";

const ARTICLES = { m: ["el", "los"], f: ["la", "las"], mf: ["el/la", "los/las"] };

export function articleOf({ article, gender, plural }: Word): string {
  return article ?? (gender ? ARTICLES[gender][plural ? 1 : 0] : "");
}

export function withArticle(word: Word): string {
  return `${articleOf(word)} ${word.headword}`.trim();
}

export function meaningOf(word: Word, language: Language): string {
  return language === "es" ? word.definitionEs : word.glossEn;
}

/** Drops the article or "to" that people put before a word. Takes folded text. */
export function withoutLead(text: string): string {
  return text.replace(/^(?:el|la|los|las|el\/la|un|una|unos|unas|to|the|an?) /, "");
}

/** "to begin, to start (work)" has the senses begin and start. */
export function sensesOf({ glossEn }: Word): string[] {
  const senses = glossEn.replace(/\(.*?\)/g, "").split(/[,;]/);
  return senses.map((sense) => withoutLead(fold(sense)));
}

/** Each category is spread evenly over the whole cycle, so that no topic runs for days. */
export function wordOfTheDay({ byCategory }: Vocabulary, day: number): Word {
  const categories = Object.values(byCategory);
  const cycle = categories
    .flatMap((words, order) =>
      words.map((word, index) => ({
        word,
        place: (index + order / categories.length) / words.length,
      }))
    )
    .sort((one, other) => one.place - other.place);
  return cycle[((day % cycle.length) + cycle.length) % cycle.length].word;
}
